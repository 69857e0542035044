import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

const useKeyboardOpen = () => {
  const [open, setOpen] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setOpen(true)),
      // Android tells only afterwards.
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return open;
};

export default useKeyboardOpen;
