import {useTheme} from 'styled-components/native';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {Pill, PillSlot} from '../../assets/css/Kit/Surfaces.styles';
import Icon from './Icon';

const lookOf = (theme, {tone, solid, glass}) => {
  if (tone === 'live' || glass) {
    return {fill: theme.tone(tone === 'live' ? tone : 'glass'), ink: 'white'};
  }
  return solid
    ? {fill: theme.tone(tone), ink: 'onFill'}
    : {fill: theme.tint(tone), ink: theme.ink(tone)};
};

const Badge = ({label, tone = 'muted', icon, solid, glass, ...props}) => {
  const {fill, ink} = lookOf(useTheme(), {tone, solid, glass});
  return (
    <PillSlot {...props}>
      <Pill $fill={fill}>
        {icon && <Icon name={icon} size={13} tone={ink} />}
        <Label variant="caption" weight="semibold" maxScale={1.6} tone={ink}>
          {label}
        </Label>
      </Pill>
    </PillSlot>
  );
};

export default Badge;
