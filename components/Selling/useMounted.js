import {useEffect, useRef} from 'react';

/** A ref that tells slow work whether its screen is still there. */
const useMounted = () => {
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);
  return mounted;
};

export default useMounted;
