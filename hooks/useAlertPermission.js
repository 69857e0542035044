import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import useOfferSettings from './useOfferSettings';

/** Returns a function that asks whether the phone may show alerts, and offers its Settings if not. */
const useAlertPermission = () => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const offerSettings = useOfferSettings();

  return async () => {
    const granted = (await permissions.request('notifications')) === 'granted';
    if (!granted) {
      await offerSettings('notifications', {
        title: t('shell.alertsOff.title'),
        message: t('shell.alertsOff.message'),
      });
    }
    return granted;
  };
};

export default useAlertPermission;
