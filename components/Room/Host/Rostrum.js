import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {MainAction, SideAction} from '../../../assets/css/Room/Lot.styles';
import {useServices} from '../../../context/ServicesContext';
import useKeyboardOpen from '../../../hooks/useKeyboardOpen';
import useResting from '../../../hooks/useResting';
import {selectConnected, selectOpenId} from '../../../store/room/selectors';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';
import Arrived from '../Arrived';
import {itemOf, nextItem} from '../lots';
import OpenLot from '../OpenLot';
import Standing from '../Standing';
import UpNext from '../UpNext';
import useRequest from '../useRequest';
import useRoom from '../useRoom';
import Callers from './Callers';
import LastLot from './LastLot';
import TimerChoice from './TimerChoice';

// The host is looking at the camera, so a stray tap comes later than a buyer's would.
const REST_MS = 1000;

const Lead = ({connected}) => {
  const position = useRoom(({lot}) =>
    lot?.leaderId ? 'watching' : 'unopened',
  );
  return <Standing position={connected ? position : 'stale'} />;
};

/** The host's dock. One button, always in the same place, opens a lot and then closes it. */
const Rostrum = ({show, onInspect, onAdd}) => {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const ask = useRequest();
  const keyboardShown = useKeyboardOpen();
  const connected = useSelector(selectConnected);
  const open = itemOf(show, useSelector(selectOpenId));
  const hasBids = useRoom(
    ({lot}) => lot?.status === 'open' && Boolean(lot.leaderId),
  );
  const [choice, setChoice] = useState(null);
  const [asking, setAsking] = useState(false);

  const item = open ?? nextItem(show);
  // A lot can close by its timer just as the thumb comes down on "Close now".
  const resting = useResting(`${item?.id} ${item?.status}`, {restMs: REST_MS});
  const disabled = !connected || asking || resting;
  // A change of pace holds for the lots that follow, except those planned differently.
  const timerSec =
    choice && choice.planned === item?.timerSec
      ? choice.seconds
      : item?.timerSec;

  const act = async (event, extra) => {
    haptics.play('tap');
    setAsking(true);
    await ask(event, {itemId: item.id, ...extra});
    setAsking(false);
  };

  const actions = main =>
    !keyboardShown && (
      <Stack row gap={2}>
        <SideAction
          variant="outline"
          tone="text"
          label={t('room.host.skip')}
          disabled={disabled || hasBids}
          onPress={() => act('lot:skip')}
        />
        <MainAction disabled={disabled} {...main} />
      </Stack>
    );

  if (open) {
    return (
      <>
        <OpenLot show={show} item={open} onPress={() => onInspect(open)} />
        <Lead connected={connected} />
        {actions({
          tone: 'live',
          icon: 'hammer',
          label: t('room.host.close'),
          onPress: () => act('lot:close'),
        })}
      </>
    );
  }

  return (
    <Arrived>
      <LastLot show={show} />
      {item ? (
        <>
          <UpNext
            show={show}
            item={item}
            trailing={<Callers item={item} />}
            onPress={() => onInspect(item)}
          />
          {!keyboardShown && (
            <TimerChoice
              item={item}
              value={timerSec}
              onChange={seconds => setChoice({planned: item.timerSec, seconds})}
            />
          )}
          {actions({
            icon: 'flash',
            label: t('room.host.open'),
            onPress: () => act('lot:open', {timerSec}),
          })}
        </>
      ) : (
        <>
          <Text variant="label" tone="muted" align="center" maxScale={1.3}>
            {t('room.host.noneLeft')}
          </Text>
          <SideAction
            icon="add"
            label={t('room.queue.add')}
            disabled={resting}
            onPress={onAdd}
          />
        </>
      )}
    </Arrived>
  );
};

export default Rostrum;
