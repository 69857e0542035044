import {groupDigits} from '@dallal/rules/money';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {Label} from '../../../assets/css/Kit/Controls.styles';
import {Line, Ticket} from '../../../assets/css/Room/Chat.styles';
import {selectFeed} from '../../../store/room/selectors';
import Text from '../../Kit/Text';

const ROOMY_HEIGHT = 700;

const LatestBid = memo(({bid, onChoose}) => {
  const {t} = useTranslation();
  const {bidderId: id, bidderName: displayName} = bid;
  return (
    <Line onPress={() => onChoose({person: {id, displayName}})}>
      <Ticket>
        <Text ltr variant="label" weight="bold" tone="star" maxScale={1.2}>
          {groupDigits(bid.amount)}
        </Text>
        <Label variant="label" tone="white" numberOfLines={1} maxScale={1.2}>
          {displayName}
        </Label>
        <Text variant="caption" tone="white" maxScale={1}>
          {t('room.feed.purchases', {count: bid.purchases})}
        </Text>
      </Ticket>
    </Line>
  );
});

/** The top of the bid feed, over the stage. */
const LatestBids = ({onChoose}) => {
  const {height} = useWindowDimensions();
  return useSelector(selectFeed)
    .slice(0, height < ROOMY_HEIGHT ? 2 : 3)
    .map(bid => <LatestBid key={bid.id} bid={bid} onChoose={onChoose} />);
};

export default LatestBids;
