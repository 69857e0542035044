import Chip from './Chip';
import Stack from './Stack';

const toggled = (values, value) =>
  values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];

const ChipChoices = ({options, value, onChange, multiple, label, disabled}) => (
  <Stack
    row
    wrap
    gap={2}
    role={multiple ? 'group' : 'radiogroup'}
    aria-label={label}>
    {options.map(({value: choice, ...look}) => (
      <Chip
        key={String(choice)}
        role={multiple ? 'checkbox' : 'radio'}
        selected={multiple ? value.includes(choice) : value === choice}
        filling={multiple}
        disabled={disabled}
        onPress={() => onChange(multiple ? toggled(value, choice) : choice)}
        {...look}
      />
    ))}
  </Stack>
);

export default ChipChoices;
