import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {OpeningHint, SideAction} from '../../../assets/css/Room/Lot.styles';
import {selectControls} from '../../../store/room/selectors';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';
import QuickBid from './QuickBid';
import useBid from './useBid';
import useStrayTapGuard from './useStrayTapGuard';

/** The smallest step is the one big button. The larger steps sit above it, once they would bid more. */
const BidControls = ({show, itemId, onType}) => {
  const {t} = useTranslation();
  const bid = useBid(show);
  const canTap = useSelector(state => selectControls(state, show)?.canTap);
  const canType = useSelector(state => selectControls(state, show)?.canType);
  const opening = useSelector(state => selectControls(state, show)?.opening);
  const [resting, countTap] = useStrayTapGuard();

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
          {opening ? (
            <OpeningHint>
              <Text
                variant="label"
                weight="regular"
                tone="muted"
                align="center"
                maxScale={1.1}>
                {t('room.bid.opening')}
              </Text>
            </OpeningHint>
          ) : (
            larger
          )}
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
