import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {registerDevice} from '../store/api/alerts';
import useConfirm from './useConfirm';
import useToast from './useToast';

/** Returns a function that readies the phone for alerts, or says why it cannot. */
const useAlertPermission = () => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const toast = useToast();

  return async () => {
    if ((await permissions.request('notifications')) !== 'granted') {
      const wantsSettings = await confirm({
        title: t('shell.alertsOff.title'),
        message: t('shell.alertsOff.message'),
        confirmLabel: t('shell.alertsOff.open'),
        cancelLabel: t('shell.alertsOff.later'),
      });
      if (wantsSettings) {
        permissions.openSettings();
      }
      return false;
    }
    const {error} = await dispatch(registerDevice());
    if (error) {
      toast.error(t('shell.alertsUnreachable'));
    }
    return !error;
  };
};

export default useAlertPermission;
