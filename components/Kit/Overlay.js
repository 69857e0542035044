import {useLayoutEffect, useState} from 'react';
import {Keyboard, Modal, Platform} from 'react-native';
import {OverlayContext} from '../../context/OverlayContext';
import Direction from './Direction';

// iOS drops whatever is presented while a modal is leaving, be it another sheet
// or the share sheet. So modals are unanimated, and there the next step waits.
const Overlay = ({label, onClose, children}) => {
  const [waiting, setWaiting] = useState(null);
  const leave = next => (Platform.OS === 'ios' ? setWaiting({next}) : next());
  const carryOn = () => {
    waiting?.next();
    setWaiting(null);
  };

  // A sheet avoids only a keyboard that opens after it.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={!waiting}
      aria-label={label}
      onDismiss={carryOn}
      onRequestClose={onClose}>
      <OverlayContext value={leave}>
        <Direction fill onAccessibilityEscape={onClose}>
          {children}
        </Direction>
      </OverlayContext>
    </Modal>
  );
};

export default Overlay;
