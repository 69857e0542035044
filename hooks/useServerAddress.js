import {useCallback} from 'react';
import {useServices} from '../context/ServicesContext';

/** Turns a path on the server into an address. Anything else passes through. */
const useServerAddress = () => {
  const {serverUrl} = useServices();
  return useCallback(
    path => (path?.startsWith('/') ? serverUrl + path : path),
    [serverUrl],
  );
};

export default useServerAddress;
