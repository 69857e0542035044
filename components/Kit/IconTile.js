import {Tile} from '../../assets/css/Kit/Surfaces.styles';
import Icon from './Icon';

const IconTile = ({icon, tone = 'brand', size = 38, round, style}) => (
  <Tile $tone={tone} $size={size} $round={round} style={style}>
    <Icon name={icon} tone={tone} size={size / 2} />
  </Tile>
);

export default IconTile;
