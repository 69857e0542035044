import {TIMER_PRESETS} from '@dallal/rules/catalogue';
import {useTranslation} from 'react-i18next';
import {Timer, Timers} from '../../../assets/css/Room/Lot.styles';
import Text from '../../Kit/Text';

const TimerChoice = ({item, value, onChange}) => {
  const {t} = useTranslation();
  const lengths = [...new Set([...TIMER_PRESETS, item.timerSec])]
    .filter(Boolean)
    .sort((a, b) => a - b);

  const spell = seconds => {
    if (seconds === null) {
      return t('room.clock.manual');
    }
    return seconds % 60 === 0
      ? t('room.clock.minutes', {minutes: seconds / 60})
      : t('room.clock.seconds', {seconds});
  };

  return (
    <Timers role="radiogroup" aria-label={t('room.host.timer')}>
      {[...lengths, null].map(seconds => (
        <Timer
          key={String(seconds)}
          role="radio"
          label={spell(seconds)}
          aria-checked={seconds === value}
          $chosen={seconds === value}
          onPress={() => onChange(seconds)}>
          <Text
            variant="label"
            weight="semibold"
            tone={seconds === value ? 'onFill' : 'text'}
            maxScale={1.3}>
            {spell(seconds)}
          </Text>
        </Timer>
      ))}
    </Timers>
  );
};

export default TimerChoice;
