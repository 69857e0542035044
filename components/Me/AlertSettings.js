import {REMINDER_MINUTES} from '@dallal/rules/shows';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import useAlertPermission from '../../hooks/useAlertPermission';
import useMe from '../../hooks/useMe';
import Banner from '../Kit/Banner';
import SwitchRow from '../Kit/SwitchRow';
import RowGroup from './RowGroup';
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
  const [allowed, setAllowed] = useState(true);

  // Checked again on a return from the phone's own Settings.
  useEffect(() => {
    const check = async () =>
      setAllowed((await permissions.check('notifications')) === 'granted');
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [permissions]);

  return (
    <RowGroup title={t('me.alerts.title')}>
      {!allowed && (
        <Banner
          edge
          icon="notifications-off"
          message={t('me.alerts.off')}
          action={{
            label: t('me.alerts.allow'),
            onPress: () => ensureAlerts().then(setAllowed),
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
