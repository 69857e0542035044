import {useContext, useEffect, useMemo, useRef} from 'react';
import {NoticeActions} from '../context/NoticeContext';
import useRefusalText from './useRefusalText';

const useToast = () => {
  const {setToast} = useContext(NoticeActions);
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

export default useToast;
