import {currencyLabel, parseAmount, toDecimal} from '@dallal/rules/money';
import {useTranslation} from 'react-i18next';
import useField from '../../hooks/useField';
import useFormat from '../../hooks/useFormat';
import useThrottled from '../../hooks/useThrottled';
import Chip from './Chip';
import Field from './Field';
import Input from './Input';
import Stack from './Stack';
import Text from './Text';

const READING_INTERVAL_MS = 150;

const AmountField = ({currency, ...props}) => {
  const {t, i18n} = useTranslation();
  const format = useFormat();
  const {field, frame, input} = useField(props);
  const {minor, readings} = parseAmount(
    useThrottled(input.value, READING_INTERVAL_MS),
    currency,
  );
  const spell = units => format.money(toDecimal(units, currency), currency);

  return (
    <Field
      {...frame}
      error={readings ? undefined : frame.error}
      hint={
        minor ? t('kit.amount.reading', {amount: spell(minor)}) : frame.hint
      }>
      <Input
        inputMode="decimal"
        dir="ltr"
        autoCorrect={false}
        trailing={
          <Text variant="label" tone="muted" maxScale={1.4}>
            {currencyLabel(currency, i18n.language)}
          </Text>
        }
        {...input}
      />
      {readings && (
        <Stack gap={1.5} role="alert" aria-live="polite">
          <Text variant="label" tone="warning">
            {t('kit.amount.which')}
          </Text>
          <Stack row wrap gap={2}>
            {readings.map(reading => (
              <Chip
                key={reading}
                label={spell(reading)}
                onPress={() => field.onChange(toDecimal(reading, currency))}
              />
            ))}
          </Stack>
        </Stack>
      )}
    </Field>
  );
};

export default AmountField;
