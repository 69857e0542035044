import {ActivityIndicator} from 'react-native';
import {useTheme} from 'styled-components/native';
import {ButtonFrame, Label} from '../../assets/css/Kit/Controls.styles';
import {requireLabel} from '../../utils/access';
import Icon from './Icon';

const LOOKS = {
  primary: (theme, tone) => ({
    fill: theme.tone(tone),
    ink: tone === 'live' ? 'white' : 'onFill',
  }),
  secondary: (theme, tone) => ({fill: theme.tint(tone), ink: theme.ink(tone)}),
  outline: (theme, tone) => ({edge: theme.colors.outline, ink: tone}),
  ghost: (theme, tone) => ({ink: tone}),
};

const Button = ({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  tone = 'brand',
  icon,
  small,
  loading,
  disabled,
  ...props
}) => {
  const theme = useTheme();
  const {
    fill = 'transparent',
    edge = 'transparent',
    ink,
  } = LOOKS[variant](theme, tone);
  return (
    <ButtonFrame
      label={accessibilityLabel}
      aria-busy={Boolean(loading)}
      disabled={disabled || loading}
      $fill={fill}
      $edge={edge}
      $small={small}
      {...props}>
      {loading ? (
        <ActivityIndicator aria-hidden color={theme.tone(ink)} />
      ) : (
        icon && <Icon name={icon} size={small ? 17 : 20} tone={ink} />
      )}
      <Label
        variant={small ? 'label' : 'body'}
        weight="semibold"
        align="center"
        maxScale={1.6}
        tone={ink}>
        {requireLabel(label)}
      </Label>
    </ButtonFrame>
  );
};

export default Button;
