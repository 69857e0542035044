import {useSelector} from 'react-redux';
import {selectControls} from '../../../store/room/selectors';
import Standing from '../Standing';

const Position = ({show}) => {
  const position = useSelector(state => selectControls(state, show)?.position);
  return <Standing position={position} />;
};

export default Position;
