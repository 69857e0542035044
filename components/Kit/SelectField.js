import {useTranslation} from 'react-i18next';
import useField from '../../hooks/useField';
import Field from './Field';
import Select from './Select';

const SelectField = ({options, disabled, ...props}) => {
  const {t} = useTranslation();
  const {field, frame} = useField(props);
  const chosen = options.find(option => option.value === field.value);
  return (
    <Field {...frame}>
      <Select
        label={frame.label}
        shown={chosen?.label ?? t('kit.choose')}
        invalid={Boolean(frame.error)}
        options={options}
        disabled={disabled}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default SelectField;
