import {Portal, PortalProvider} from '@gorhom/portal';
import {useId, useLayoutEffect, useState} from 'react';
import {Keyboard, Modal, Platform} from 'react-native';
import {ThemeProvider, useTheme} from 'styled-components/native';
import {OverlayContext, useLeaveOverlay} from '../../context/OverlayContext';
import Direction from './Direction';

const atOnce = next => next();

// iOS drops whatever is presented while a modal is leaving, be it another sheet
// or the share sheet. So modals are unanimated, and there the next step waits.
const InOwnModal = ({label, onClose, children}) => {
  const [waiting, setWaiting] = useState(null);
  const leave = Platform.OS === 'ios' ? next => setWaiting({next}) : atOnce;
  const carryOn = () => {
    waiting?.next();
    setWaiting(null);
  };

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
        <PortalProvider>
          <Direction fill onAccessibilityEscape={onClose}>
            {children}
          </Direction>
        </PortalProvider>
      </OverlayContext>
    </Modal>
  );
};

// Asked to dismiss a modal that holds another, iOS dismisses only the inner one
// and leaves the outer over the app. So there, stacked sheets share one modal.
const InOuterModal = ({onClose, children}) => (
  <Portal>
    <ThemeProvider key={useId()} theme={useTheme()}>
      <OverlayContext value={atOnce}>
        <Direction
          fill
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}>
          {children}
        </Direction>
      </OverlayContext>
    </ThemeProvider>
  </Portal>
);

const Overlay = props => {
  const isStacked = Boolean(useLeaveOverlay());
  const Host = isStacked && Platform.OS === 'ios' ? InOuterModal : InOwnModal;

  // A sheet avoids only a keyboard that opens after it.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  return <Host {...props} />;
};

export default Overlay;
