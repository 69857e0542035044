import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Label} from '../../../assets/css/Kit/Controls.styles';
import {SideAction, Waiting} from '../../../assets/css/Room/Lot.styles';
import {selectWonId} from '../../../store/room/selectors';
import Icon from '../../Kit/Icon';
import IconTile from '../../Kit/IconTile';
import Price from '../../Kit/Price';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';
import CallStar from '../../Lots/CallStar';
import LotHeading from '../LotHeading';
import {itemOf, nextItem} from '../lots';
import Outcome from '../Outcome';
import UpNext from '../UpNext';
import useRoom from '../useRoom';
import useWonLink from '../useWonLink';

const Win = ({show, lot, resting, onInspect}) => {
  const {t} = useTranslation();
  const wonLink = useWonLink();
  const item = itemOf(show, lot.itemId);
  return (
    <>
      {item && (
        <LotHeading
          item={item}
          trailing={<IconTile round icon="trophy" tone="star" size={52} />}
          onPress={() => onInspect(item)}>
          <Stack row wrap gap={2}>
            <Text variant="title" tone="success" maxScale={1.2}>
              {t('room.result.won')}
            </Text>
            <Price maxScale={1.2} amount={lot.price} currency={show.currency} />
          </Stack>
        </LotHeading>
      )}
      <Text variant="label" weight="regular" tone="muted" maxScale={1.3}>
        {t('room.result.arrange')}
      </Text>
      <SideAction tone="success" disabled={resting} {...wonLink} />
    </>
  );
};

/** The dock while no lot is open: how the last one ended, and what comes next. */
const Interval = ({show, resting, onInspect}) => {
  const {t} = useTranslation();
  const lot = useRoom(room => room.lot);
  const won = useSelector(selectWonId);
  const next = nextItem(show);

  if (won) {
    return (
      <Win show={show} lot={lot} resting={resting} onInspect={onInspect} />
    );
  }
  const waitingFor = lot ? (next ? 'next' : 'more') : 'first';
  return (
    <>
      {lot && <Outcome show={show} lot={lot} />}
      {next && (
        <UpNext
          show={show}
          item={next}
          trailing={<CallStar key={next.id} item={next} />}
          onPress={() => onInspect(next)}
        />
      )}
      <Waiting>
        <Icon name="hourglass-outline" size={17} tone="muted" />
        <Label variant="label" tone="muted" maxScale={1.3}>
          {t(`room.waiting.${waitingFor}`)}
        </Label>
      </Waiting>
    </>
  );
};

export default Interval;
