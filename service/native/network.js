import NetInfo from '@react-native-community/netinfo';

// NetInfo's probe would call an outside host. The socket's heartbeat already
// tells whether our own server can be reached.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  // `isConnected` is null until the phone knows, which is no reason to alarm.
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
