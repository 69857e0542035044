import useField from '../../hooks/useField';
import ChipChoices from './ChipChoices';
import Field from './Field';

const ChipField = ({options, multiple, disabled, ...props}) => {
  const {field, frame} = useField(props);
  return (
    <Field {...frame}>
      <ChipChoices
        label={frame.label}
        options={options}
        multiple={multiple}
        disabled={disabled}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
};

export default ChipField;
