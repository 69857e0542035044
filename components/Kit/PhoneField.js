import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {InputRow} from '../../assets/css/Kit/Field.styles';
import useField from '../../hooks/useField';
import {countryOptions, HOME_COUNTRY} from '../../utils/countries';
import {
  diallingCode,
  joinPhone,
  leftToRight,
  splitPhone,
} from '../../utils/phone';
import Field from './Field';
import Input from './Input';
import Select from './Select';
import Stack from './Stack';

const PhoneField = props => {
  const {t, i18n} = useTranslation();
  const options = useMemo(() => countryOptions(i18n.language), [i18n.language]);
  const {field, frame, input} = useField(props);
  const [draft, setDraft] = useState({country: HOME_COUNTRY, typed: ''});
  // The form's value wins when something else, such as a reset, has changed it.
  const {country, typed} =
    joinPhone(draft) === input.value
      ? draft
      : splitPhone(input.value, draft.country);

  const change = next => {
    setDraft(next);
    field.onChange(joinPhone(next));
  };

  return (
    <Field {...frame}>
      <InputRow ltr>
        <Select
          searchable
          label={t('kit.countryCode')}
          shown={leftToRight(diallingCode(country))}
          options={options}
          value={country}
          onChange={chosen => change({country: chosen, typed})}
        />
        <Stack grow>
          <Input
            ltr
            maxScale={1.6}
            inputMode="tel"
            autoComplete="tel"
            {...input}
            value={typed}
            onChangeText={text => change(splitPhone(text, country))}
          />
        </Stack>
      </InputRow>
    </Field>
  );
};

export default PhoneField;
