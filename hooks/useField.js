import {useController} from 'react-hook-form';

// Splits a form field's props into those of its Field frame and of its Input.
const useField = ({control, name, label, hint, optional, style, ...rest}) => {
  const {field, fieldState} = useController({control, name});
  return {
    field,
    frame: {label, hint, optional, style, error: fieldState.error?.message},
    input: {
      label,
      ref: field.ref,
      value: String(field.value ?? ''),
      invalid: fieldState.invalid,
      onChangeText: field.onChange,
      onBlur: field.onBlur,
      ...rest,
    },
  };
};

export default useField;
