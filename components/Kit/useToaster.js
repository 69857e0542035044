import {useEffect, useMemo, useRef} from 'react';
import useRefusalText from '../../hooks/useRefusalText';

/** The ways to raise a toast. They are made once for the app, since every row of a list can ask for them. */
const useToaster = setToast => {
  const refusalText = useRefusalText();
  const describe = useRef(refusalText);
  useEffect(() => {
    describe.current = refusalText;
  });

  return useMemo(() => {
    const raise = (tone, icon) => text => setToast({text, tone, icon});
    const error = raise('danger', 'alert-circle');
    return {
      success: raise('success', 'checkmark-circle'),
      info: raise('brand', 'information-circle'),
      error,
      refusal: refusal => error(describe.current(refusal)),
    };
  }, [setToast]);
};

export default useToaster;
