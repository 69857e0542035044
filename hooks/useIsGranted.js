import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../context/ServicesContext';

/**
 * Whether a permission is granted, true until the phone has said, and the way to
 * look again. It does so by itself on a return from the phone's Settings.
 */
const useIsGranted = permission => {
  const {permissions} = useServices();
  const [isGranted, setGranted] = useState(true);
  const check = useCallback(
    async () => setGranted((await permissions.check(permission)) === 'granted'),
    [permission, permissions],
  );

  useEffect(() => {
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [check]);

  return [isGranted, check];
};

export default useIsGranted;
