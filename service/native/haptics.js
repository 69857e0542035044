import {trigger} from 'react-native-haptic-feedback';

const EFFECTS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export const haptics = {play: feeling => trigger(EFFECTS[feeling])};
