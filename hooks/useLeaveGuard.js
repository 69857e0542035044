import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import useConfirmDiscard from './useConfirmDiscard';

// Asks before an edited screen is left. Returns `leave(navigate)`, which goes
// without asking, for use after a save.
const useLeaveGuard = (edited, wording) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard(wording);
  const leaving = useRef(false);

  usePreventRemove(edited, ({data}) =>
    confirmDiscard(!leaving.current, () => navigation.dispatch(data.action)),
  );

  return useCallback(navigate => {
    leaving.current = true;
    navigate();
    leaving.current = false;
  }, []);
};

export default useLeaveGuard;
