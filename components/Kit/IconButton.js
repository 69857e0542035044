import {useTheme} from 'styled-components/native';
import {Disc} from '../../assets/css/Kit/Controls.styles';
import {requireLabel} from '../../utils/access';
import Icon from './Icon';

const LOOKS = {
  plain: (theme, tone = 'text') => ({fill: 'transparent', ink: tone}),
  tinted: (theme, tone = 'brand') => ({fill: theme.tint(tone), ink: tone}),
  glass: (theme, tone = 'white') => ({fill: theme.colors.glass, ink: tone}),
};

const IconButton = ({
  label,
  icon,
  variant = 'plain',
  tone,
  size = 22,
  selected,
  ...props
}) => {
  const {fill, ink} = LOOKS[variant](useTheme(), tone);
  return (
    <Disc
      label={requireLabel(label)}
      role={selected === undefined ? 'button' : 'switch'}
      aria-checked={selected}
      $fill={fill}
      {...props}>
      <Icon name={icon} size={size} tone={ink} />
    </Disc>
  );
};

export default IconButton;
