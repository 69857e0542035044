import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import useOfferSettings from '../../hooks/useOfferSettings';
import {alarmsOffered, selectWereAlarmsOffered} from '../../store/settings';

/**
 * From Android 14 a reminder can be late unless the user allows exact alarms.
 * What this returns says so, once on each phone.
 */
const useOfferAlarms = () => {
  const {t} = useTranslation();
  const store = useStore();
  const {permissions} = useServices();
  const offerSettings = useOfferSettings();

  return async () => {
    if (
      (await permissions.check('alarms')) !== 'granted' &&
      !selectWereAlarmsOffered(store.getState())
    ) {
      store.dispatch(alarmsOffered());
      await offerSettings('alarms', {
        title: t('shell.lateAlarms.title'),
        message: t('shell.lateAlarms.message'),
      });
    }
  };
};

export default useOfferAlarms;
