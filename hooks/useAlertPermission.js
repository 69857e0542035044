import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useServices} from '../context/ServicesContext';
import {registerDevice} from '../store/api/alerts';
import useOfferSettings from './useOfferSettings';
import useToast from './useToast';

/** Returns a function that readies the phone for alerts, or says why it cannot. */
const useAlertPermission = () => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const dispatch = useDispatch();
  const offerSettings = useOfferSettings();
  const toast = useToast();

  return async () => {
    if ((await permissions.request('notifications')) !== 'granted') {
      await offerSettings('notifications', {
        title: t('shell.alertsOff.title'),
        message: t('shell.alertsOff.message'),
      });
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
