import {REMINDER_MINUTES} from '@dallal/rules/shows';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import useAlertPermission from '../../hooks/useAlertPermission';
import useMe from '../../hooks/useMe';
import Banner from '../Kit/Banner';
import SwitchRow from '../Kit/SwitchRow';
import RowGroup from './RowGroup';
import useIsGranted from './useIsGranted';
import useSavePreference from './useSavePreference';

const KINDS = {
  reminders: {icon: 'alarm-outline', tone: 'warning'},
  following: {icon: 'heart-outline', tone: 'accent'},
  lots: {icon: 'star-outline', tone: 'brand'},
  wins: {icon: 'trophy-outline', tone: 'success'},
};

const AlertSettings = () => {
  const {t} = useTranslation();
  const {alerts} = useMe();
  const {permissions} = useServices();
  const ensureAlerts = useAlertPermission();
  const save = useSavePreference();
  const [allowed, checkAllowed] = useIsGranted('notifications');
  const [punctual] = useIsGranted('alarms');

  return (
    <RowGroup title={t('me.alerts.title')}>
      {!allowed && (
        <Banner
          edge
          icon="notifications-off"
          message={t('me.alerts.off')}
          action={{
            label: t('me.alerts.allow'),
            onPress: () => ensureAlerts().then(checkAllowed),
          }}
        />
      )}
      {allowed && alerts.reminders && !punctual && (
        <Banner
          edge
          icon="alarm"
          message={t('me.alerts.late')}
          action={{
            label: t('me.alerts.allow'),
            onPress: () => permissions.openSettings('alarms'),
          }}
        />
      )}
      {Object.entries(KINDS).map(([kind, look]) => (
        <SwitchRow
          key={kind}
          title={t(`me.alerts.${kind}.title`)}
          subtitle={t(`me.alerts.${kind}.hint`, {minutes: REMINDER_MINUTES})}
          value={alerts[kind]}
          onChange={on => save({alerts: {...alerts, [kind]: on}})}
          {...look}
        />
      ))}
    </RowGroup>
  );
};

export default AlertSettings;
