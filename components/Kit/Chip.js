import {ChipFrame, Label} from '../../assets/css/Kit/Controls.styles';
import Icon from './Icon';

const Chip = ({
  label,
  selected,
  filling,
  icon,
  tone = 'muted',
  role = selected === undefined ? 'button' : 'radio',
  ...props
}) => (
  <ChipFrame
    label={label}
    role={role}
    aria-checked={role === 'button' ? undefined : Boolean(selected)}
    $selected={selected}
    $filling={filling}
    {...props}>
    {icon && (
      <Icon
        name={selected ? 'checkmark' : icon}
        size={16}
        tone={selected ? 'onFill' : tone}
      />
    )}
    <Label variant="label" tone={selected ? 'onFill' : 'text'}>
      {label}
    </Label>
  </ChipFrame>
);

export default Chip;
