import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// NetInfo's probe would call an outside host. The socket's heartbeat already
// tells whether our own server can be reached.
NetInfo.configure({reachabilityShouldRun: () => false});

// A change made while the app was in the background may never be reported.
AppState.addEventListener('change', state => {
  if (state === 'active') {
    NetInfo.refresh();
  }
});

export const network = {
  // `isConnected` is null until the phone knows, which is no reason to alarm.
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
