import {useState} from 'react';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {SelectBox} from '../../assets/css/Kit/Field.styles';
import Icon from './Icon';
import OptionSheet from './OptionSheet';
import Touchable from './Touchable';

const Select = ({label, shown, invalid, disabled, ...choices}) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectBox
        as={Touchable}
        label={`${label}: ${shown}`}
        disabled={disabled}
        $invalid={invalid}
        onPress={() => setOpen(true)}>
        <Label maxScale={1.6}>{shown}</Label>
        <Icon name="chevron-down" size={16} tone="muted" />
      </SelectBox>
      <OptionSheet
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
        {...choices}
      />
    </>
  );
};

export default Select;
