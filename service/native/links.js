import {Linking, Share} from 'react-native';

export const links = {
  // `canOpenURL` denies every scheme that the app has not declared, so just try.
  open: url =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  // Android's share sheet drops a separate `url`.
  share: ({message, url}) =>
    Share.share({message: [message, url].filter(Boolean).join('\n')}),
  initial: () => Linking.getInitialURL(),
  subscribe: listener => {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
