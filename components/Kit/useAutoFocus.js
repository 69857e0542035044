import {useEffect} from 'react';
import {Platform} from 'react-native';
import {useLeaveOverlay} from '../../context/OverlayContext';

const WINDOW_READY_MS = 250;

/**
 * Gives the `autoFocus` to pass to the `input`. On Android a sheet is a window of its own, which
 * gets no keyboard until it has the focus, and nothing reports that. So there the input waits.
 */
const useAutoFocus = (input, wanted) => {
  const isInSheet = Boolean(useLeaveOverlay());
  const waits = wanted && isInSheet && Platform.OS === 'android';

  useEffect(() => {
    if (waits) {
      const timer = setTimeout(() => input.current?.focus(), WINDOW_READY_MS);
      return () => clearTimeout(timer);
    }
  }, [input, waits]);

  return wanted && !waits;
};

export default useAutoFocus;
