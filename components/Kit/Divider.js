import {Rule} from '../../assets/css/Kit/Surfaces.styles';

const Divider = ({style}) => <Rule aria-hidden style={style} />;

export default Divider;
