import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Clock, ClockFlag} from '../../assets/css/Room/Lot.styles';
import Badge from '../Kit/Badge';
import Text from '../Kit/Text';
import useResting from '../../hooks/useResting';
import useRoom from './useRoom';
import useSecondsUntil from './useSecondsUntil';

const URGENT_SECONDS = 10;
const FLAG_MS = 2000;

const spell = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

const Face = memo(({text, fill = 'haze', worded}) => (
  <Clock role="timer" $fill={fill}>
    <Text
      variant={worded ? 'label' : 'title'}
      weight="bold"
      tone="white"
      maxScale={1.2}>
      {text}
    </Text>
  </Clock>
));

const Extended = memo(() => {
  const {t} = useTranslation();
  return (
    <ClockFlag>
      <Badge
        solid
        tone="warning"
        icon="refresh"
        label={t('room.clock.extended')}
      />
    </ClockFlag>
  );
});

const Ticking = ({closesAt}) => {
  const {t} = useTranslation();
  const seconds = useSecondsUntil(Date.parse(closesAt));
  const extended = useResting(closesAt, {restMs: FLAG_MS});
  return (
    <View>
      <Face
        worded={seconds === 0}
        text={seconds === 0 ? t('room.clock.closing') : spell(seconds)}
        fill={seconds <= URGENT_SECONDS ? 'live' : 'haze'}
      />
      {extended && <Extended />}
    </View>
  );
};

const Countdown = () => {
  const {t} = useTranslation();
  const itemId = useRoom(room => room.lot?.itemId);
  const closesAt = useRoom(room => room.lot?.closesAt);
  return closesAt ? (
    <Ticking key={itemId} closesAt={closesAt} />
  ) : (
    <Face worded text={t('room.clock.untimed')} />
  );
};

export default Countdown;
