import {Panel, PanelTitle} from '../../assets/css/Kit/Surfaces.styles';
import SectionTitle from './SectionTitle';
import Touchable from './Touchable';

const Card = ({title, flush, children, ...props}) => {
  const heading = title ? <SectionTitle title={title} /> : null;
  return (
    <Panel as={props.onPress && Touchable} $flush={flush} {...props}>
      {flush && heading ? <PanelTitle>{heading}</PanelTitle> : heading}
      {children}
    </Panel>
  );
};

export default Card;
