import {RailTile} from '../../assets/css/Room/LiveRoom.styles';
import Icon from '../Kit/Icon';
import Text from '../Kit/Text';

const RailButton = ({icon, label, tone = 'white', ...props}) => (
  <RailTile label={label} {...props}>
    <Icon name={icon} size={22} tone={tone} />
    <Text variant="caption" tone="white" align="center" maxScale={1.15}>
      {label}
    </Text>
  </RailTile>
);

export default RailButton;
