import NoticeLayer from './NoticeLayer';
import Overlay from './Overlay';
import SheetFrame from './SheetFrame';

const Sheet = ({visible, ...props}) =>
  visible ? (
    <Overlay label={props.title} onClose={props.onClose}>
      <SheetFrame {...props} />
      <NoticeLayer />
    </Overlay>
  ) : null;

export default Sheet;
