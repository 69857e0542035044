import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say `text` when it appears. On a phone, an alert's role alone does not. */
const useSpoken = text =>
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

export default useSpoken;
