import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../../context/ServicesContext';

/** Whether the host may broadcast: null until they have answered. It looks again when they come back from Settings. */
const useBroadcastAccess = () => {
  const {permissions} = useServices();
  const [allowed, setAllowed] = useState(null);

  useEffect(() => {
    const learn = async how => {
      const answers = [await how('camera'), await how('microphone')];
      setAllowed(answers.every(answer => answer === 'granted'));
    };
    learn(permissions.request);
    const returning = AppState.addEventListener('change', state => {
      if (state === 'active') {
        learn(permissions.check);
      }
    });
    return () => returning.remove();
  }, [permissions]);

  return allowed;
};

export default useBroadcastAccess;
