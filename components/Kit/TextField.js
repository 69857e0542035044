import {lengthOf} from '@dallal/rules/text';
import useField from '../../hooks/useField';
import Field from './Field';
import Input from './Input';
import Text from './Text';

const TextField = ({limit = Infinity, ...props}) => {
  const {frame, input} = useField(props);
  const length = lengthOf(input.value);
  return (
    <Field {...frame}>
      <Input {...input} />
      {length > limit * 0.8 && (
        <Text
          ltr
          variant="caption"
          align="end"
          tone={length > limit ? 'danger' : 'muted'}>
          {`${length} / ${limit}`}
        </Text>
      )}
    </Field>
  );
};

export default TextField;
