import {useTheme} from 'styled-components/native';
import {Tile} from '../../assets/css/Kit/Surfaces.styles';
import Icon from './Icon';

const IconTile = ({icon, tone = 'brand', size = 38, round}) => {
  const {dark, ink} = useTheme();
  return (
    <Tile $tone={tone} $size={size} $round={round}>
      <Icon name={icon} tone={dark ? ink(tone) : tone} size={size / 2} />
    </Tile>
  );
};

export default IconTile;
