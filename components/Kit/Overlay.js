import {Modal} from 'react-native';
import Direction from './Direction';

// Unanimated, because iOS refuses to present a modal while another is leaving.
const Overlay = ({label, onClose, children}) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    onRequestClose={onClose}>
    <Direction fill onAccessibilityEscape={onClose}>
      {children}
    </Direction>
  </Modal>
);

export default Overlay;
