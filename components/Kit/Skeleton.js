import {useTheme} from 'styled-components/native';
import {Bone} from '../../assets/css/Kit/States.styles';

const Skeleton = ({width = '100%', height = 14, radius = 'sm'}) => {
  const theme = useTheme();
  const borderRadius = theme.radius[radius] ?? radius;
  return <Bone style={{width, height, borderRadius}} />;
};

export default Skeleton;
