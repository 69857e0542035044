import {useTheme} from 'styled-components/native';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {RowFrame} from '../../assets/css/Kit/Surfaces.styles';
import Icon from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** Large text needs the whole width, so the icon goes and the `aside` moves under the title. */
const Row = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  aside,
  trailing,
  ...props
}) => {
  const {isLargeText} = useTheme();
  return (
    <RowFrame as={props.onPress && Touchable} {...props}>
      {icon ? !isLargeText && <IconTile icon={icon} tone={tone} /> : leading}
      <Stack grow gap={isLargeText ? 1 : 0}>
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
        {isLargeText && aside}
      </Stack>
      {!isLargeText && aside}
      {trailing === undefined && !aside && props.onPress ? (
        <Icon name="chevron-forward" size={18} tone="muted" />
      ) : (
        trailing
      )}
    </RowFrame>
  );
};

export default Row;
