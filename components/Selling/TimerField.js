import {TIMER_PRESETS} from '@dallal/rules/catalogue';
import {cleanFigure} from '@dallal/rules/text';
import {useTranslation} from 'react-i18next';
import useField from '../../hooks/useField';
import {timerText} from '../../utils/timer';
import ChipChoices from '../Kit/ChipChoices';
import Field from '../Kit/Field';
import Input from '../Kit/Input';
import Text from '../Kit/Text';

const TimerField = props => {
  const {t} = useTranslation();
  const {field, frame, input} = useField({name: 'timerSec', ...props});
  const manual = field.value === null;

  return (
    <Field
      {...frame}
      label={t('selling.timer.label')}
      hint={t(manual ? 'selling.timer.manualHint' : 'selling.timer.range')}>
      <ChipChoices
        label={t('selling.timer.label')}
        options={[...TIMER_PRESETS, null].map(value => ({
          value,
          label: timerText(t, value),
        }))}
        disabled={props.readOnly}
        value={manual ? null : Number(cleanFigure(input.value))}
        onChange={seconds => field.onChange(seconds && String(seconds))}
      />
      <Input
        {...input}
        selectTextOnFocus
        label={t('selling.timer.seconds')}
        placeholder={t('selling.timer.other')}
        inputMode="numeric"
        trailing={
          <Text variant="label" tone="muted" maxScale={1.4}>
            {t('selling.timer.unit')}
          </Text>
        }
      />
    </Field>
  );
};

export default TimerField;
