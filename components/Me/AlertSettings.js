import {REMINDER_MINUTES} from '@dallal/rules/shows';
import {useTranslation} from 'react-i18next';
import useMe from '../../hooks/useMe';
import AlertsBanner from '../Kit/AlertsBanner';
import SwitchRow from '../Kit/SwitchRow';
import RowGroup from './RowGroup';
import useSavePreference from './useSavePreference';

const KINDS = {
  reminders: {icon: 'notifications-outline', tone: 'warning'},
  following: {icon: 'heart-outline', tone: 'accent'},
  lots: {icon: 'star-outline', tone: 'brand'},
  wins: {icon: 'trophy-outline', tone: 'success'},
};

const AlertSettings = () => {
  const {t} = useTranslation();
  const {alerts} = useMe();
  const save = useSavePreference();

  return (
    <RowGroup title={t('me.alerts.title')}>
      <AlertsBanner />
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
