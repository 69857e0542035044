import {useTranslation} from 'react-i18next';
import {ClockFace} from '../../../assets/css/ShowEditor.styles';
import ChipChoices from '../../Kit/ChipChoices';
import Select from '../../Kit/Select';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';

export const MINUTE_STEP = 5;

const TimeOfDay = ({value, onChange}) => {
  const {t} = useTranslation();
  const at = (unit, amount) => value.clone().set(unit, amount);
  const half = value.hour() < 12 ? 0 : 12;
  const choices = (unit, pattern, amounts) => ({
    value: value.get(unit),
    options: amounts.map(amount => ({
      value: amount,
      label: at(unit, amount).format(pattern),
    })),
    onChange: amount => onChange(at(unit, amount)),
  });
  const dial = (unit, pattern, amountAt) => (
    <Stack grow>
      <Select
        label={t(`selling.schedule.${unit}`)}
        shown={value.format(pattern)}
        {...choices(
          unit,
          pattern,
          Array.from({length: 12}, (gap, mark) => amountAt(mark)),
        )}
      />
    </Stack>
  );

  return (
    <Stack row wrap gap={2}>
      <ClockFace>
        {dial('hour', 'h', mark => half + mark)}
        <Text weight="bold">:</Text>
        {dial('minute', 'mm', mark => mark * MINUTE_STEP)}
      </ClockFace>
      <ChipChoices
        label={t('selling.schedule.half')}
        value={half}
        options={[
          {value: 0, label: t('selling.schedule.am')},
          {value: 12, label: t('selling.schedule.pm')},
        ]}
        onChange={start => onChange(at('hour', value.hour() - half + start))}
      />
    </Stack>
  );
};

export default TimeOfDay;
