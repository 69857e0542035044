import {Rule} from '../../assets/css/Kit/Surfaces.styles';

const Divider = () => <Rule aria-hidden />;

export default Divider;
