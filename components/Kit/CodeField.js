import {LIMITS} from '@dallal/rules/limits';
import {latinDigits} from '@dallal/rules/text';
import {useState} from 'react';
import {useTheme} from 'styled-components/native';
import {CodeEntry, DigitBox, InputRow} from '../../assets/css/Kit/Field.styles';
import useField from '../../hooks/useField';
import Field from './Field';
import Text from './Text';

const DIGITS = LIMITS.codeDigits;

// One input lies over the boxes, so that a paste or an autofill arrives whole.
const CodeField = ({onComplete, refused, ...props}) => {
  const {field, frame, input} = useField(props);
  const {label, invalid, ...entry} = input;
  const {dark} = useTheme();
  const [focused, setFocused] = useState(false);
  const cursor = Math.min(entry.value.length, DIGITS - 1);

  const change = typed => {
    const digits = latinDigits(typed).replace(/\D/g, '');
    // What does not fit after the digits already there is a new code.
    const isNew = digits.length > DIGITS && digits.startsWith(entry.value);
    const code = digits.slice(isNew ? entry.value.length : 0).slice(0, DIGITS);
    field.onChange(code);
    if (code.length === DIGITS && code !== entry.value) {
      onComplete(code);
    }
  };

  return (
    <Field {...frame}>
      <InputRow ltr>
        {Array.from({length: DIGITS}, (_, place) => (
          <DigitBox
            key={place}
            aria-hidden
            $invalid={invalid || refused}
            $focused={focused && place === cursor}>
            <Text variant="title" maxScale={1.4}>
              {entry.value[place]}
            </Text>
          </DigitBox>
        ))}
        <CodeEntry
          autoFocus
          caretHidden
          aria-label={label}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...entry}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
      </InputRow>
    </Field>
  );
};

export default CodeField;
