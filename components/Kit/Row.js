import {useTheme} from 'styled-components/native';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {RowFrame} from '../../assets/css/Kit/Surfaces.styles';
import Icon from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

// Large text needs the width more than the picture.
const RowTile = props => !useTheme().isLargeText && <IconTile {...props} />;

const Row = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  ...props
}) => (
  <RowFrame as={props.onPress && Touchable} {...props}>
    {icon ? <RowTile icon={icon} tone={tone} /> : leading}
    <Stack grow gap={0}>
      <Stack row wrap gap={1} justify="space-between">
        <Label
          weight="medium"
          numberOfLines={3}
          tone={tone === 'danger' ? tone : 'text'}>
          {title}
        </Label>
        {value ? <Label tone="muted">{value}</Label> : null}
      </Stack>
      {subtitle ? (
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </Stack>
    {trailing === undefined && props.onPress ? (
      <Icon name="chevron-forward" size={18} tone="muted" />
    ) : (
      trailing
    )}
  </RowFrame>
);

export default Row;
