import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import {useLeaveOverlay} from '../../../context/OverlayContext';
import {selectFeed} from '../../../store/room/selectors';
import Avatar from '../../Kit/Avatar';
import Button from '../../Kit/Button';
import EmptyState from '../../Kit/EmptyState';
import Price from '../../Kit/Price';
import Row from '../../Kit/Row';
import useRequest from '../useRequest';
import useRoom from '../useRoom';

const FeedRow = memo(({bid, currency, onChoose}) => {
  const {t} = useTranslation();
  const leave = useLeaveOverlay();
  const person = {id: bid.bidderId, displayName: bid.bidderName};
  const purchases = t('room.feed.purchases', {count: bid.purchases});
  return (
    <Row
      leading={<Avatar person={person} />}
      title={person.displayName}
      subtitle={
        bid.automatic ? t('room.feed.automatic', {purchases}) : purchases
      }
      aside={<Price maxScale={1.2} amount={bid.amount} currency={currency} />}
      onPress={() => leave(() => onChoose({person}))}
    />
  );
});

const MutedPeople = ({showId}) => {
  const {t} = useTranslation();
  const ask = useRequest();
  return useRoom(room => room.mutedPeople).map(person => (
    <Row
      key={person.id}
      icon="volume-mute"
      tone="warning"
      title={person.displayName}
      subtitle={t('room.moderate.isMuted')}
      aside={
        <Button
          small
          variant="secondary"
          label={t('room.moderate.unmute')}
          onPress={() => ask('user:unmute', {showId, userId: person.id})}
        />
      }
    />
  ));
};

/** The lot's bids, under the people whom the host has muted. */
const BidFeed = ({show, onChoose}) => {
  const {t} = useTranslation();
  return (
    <FlatList
      data={useSelector(selectFeed)}
      windowSize={3}
      renderItem={({item}) => (
        <FeedRow bid={item} currency={show.currency} onChoose={onChoose} />
      )}
      ListHeaderComponent={<MutedPeople showId={show.id} />}
      ListEmptyComponent={
        <EmptyState
          icon="trending-up"
          title={t('room.position.unopened')}
          message={t('room.feed.empty')}
        />
      }
    />
  );
};

export default BidFeed;
