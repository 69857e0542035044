import {Message} from '../../assets/css/Kit/States.styles';
import Button from './Button';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';

const FULL_WIDTH = {alignSelf: 'stretch'};

const EmptyState = ({icon, tone, title, message, action, ...props}) => (
  <Message {...props}>
    <IconTile round icon={icon} tone={tone} size={120} />
    <Stack gap={1} style={FULL_WIDTH}>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
    </Stack>
    {action && <Button {...action} />}
  </Message>
);

export default EmptyState;
