import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import useAlertPermission from '../../hooks/useAlertPermission';
import useIsGranted from '../../hooks/useIsGranted';
import useMe from '../../hooks/useMe';
import useToast from '../../hooks/useToast';
import {registerDevice} from '../../store/api/alerts';
import Banner from './Banner';

/** Says so when the phone would hide or delay alerts, and offers to put that right. */
const AlertsBanner = () => {
  const {t} = useTranslation();
  const {alerts} = useMe();
  const {permissions} = useServices();
  const dispatch = useDispatch();
  const toast = useToast();
  const mayAlert = useAlertPermission();
  const [allowed, checkAllowed] = useIsGranted('notifications');
  const [punctual] = useIsGranted('alarms');
  const label = t('me.alerts.allow');

  const allow = async () => {
    if (await mayAlert()) {
      checkAllowed();
      dispatch(registerDevice()).unwrap().catch(toast.refusal);
    }
  };

  if (!allowed) {
    return (
      <Banner
        edge
        icon="notifications-off"
        message={t('me.alerts.off')}
        action={{label, onPress: allow}}
      />
    );
  }
  return (
    alerts.reminders &&
    !punctual && (
      <Banner
        edge
        icon="alarm"
        message={t('me.alerts.late')}
        action={{label, onPress: () => permissions.openSettings('alarms')}}
      />
    )
  );
};

export default AlertsBanner;
