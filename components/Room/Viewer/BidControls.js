import {useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SideAction} from '../../../assets/css/Room/Lot.styles';
import {selectControls} from '../../../store/room/selectors';
import Stack from '../../Kit/Stack';
import useResting from '../useResting';
import QuickBid from './QuickBid';
import useBid from './useBid';

/** The smallest step is the one big button. The larger steps sit above it. */
const BidControls = ({show, itemId, onType}) => {
  const {t} = useTranslation();
  const bid = useBid(show);
  const canTap = useSelector(state => selectControls(state, show)?.canTap);
  const canType = useSelector(state => selectControls(state, show)?.canType);
  const [taps, countTap] = useReducer(count => count + 1, 0);
  // An answer can come between the two halves of a double tap.
  const resting = useResting(taps);

  const [main, ...larger] = show.quickBids.map((step, index) => (
    <QuickBid
      key={step}
      show={show}
      itemId={itemId}
      index={index}
      disabled={!canTap || resting}
      onBid={offer => {
        countTap();
        bid(offer);
      }}
    />
  ));

  return (
    <>
      {larger.length > 0 && (
        <Stack row gap={2}>
          {larger}
        </Stack>
      )}
      <Stack row gap={2}>
        <SideAction
          small
          variant="outline"
          tone="text"
          label={t('room.bid.custom')}
          disabled={!canType}
          onPress={onType}
        />
        {main}
      </Stack>
    </>
  );
};

export default BidControls;
