import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import useConfirm from './useConfirm';

// Asks before an edited form is left. Returns `leave(navigate)`, which goes
// without asking, for use after a save.
const useLeaveGuard = edited => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const leaving = useRef(false);

  usePreventRemove(edited, async ({data}) => {
    const agreed =
      leaving.current ||
      (await confirm({
        title: t('kit.leave.title'),
        message: t('kit.leave.message'),
        confirmLabel: t('kit.leave.discard'),
        cancelLabel: t('kit.leave.stay'),
        destructive: true,
      }));
    if (agreed) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(navigate => {
    leaving.current = true;
    navigate();
    leaving.current = false;
  }, []);
};

export default useLeaveGuard;
