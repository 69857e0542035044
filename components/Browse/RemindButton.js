import {useTranslation} from 'react-i18next';
import useAlertSwitch from '../../hooks/useAlertSwitch';
import {useSetReminderMutation} from '../../store/api/browse';
import Button from '../Kit/Button';
import useOfferAlarms from './useOfferAlarms';

const RemindButton = ({show}) => {
  const {t} = useTranslation();
  const [setReminder] = useSetReminderMutation();
  const offerAlarms = useOfferAlarms();
  const [reminded, choose] = useAlertSwitch({
    kind: 'reminders',
    saved: show.reminded,
    save: on => setReminder({showId: show.id, on}),
    onPromised: offerAlarms,
  });

  return reminded ? (
    <Button
      variant="secondary"
      icon="checkmark-circle"
      label={t('browse.show.reminded')}
      accessibilityHint={t('browse.show.forget')}
      onPress={() => choose(false)}
    />
  ) : (
    <Button
      icon="notifications"
      label={t('browse.show.remind')}
      onPress={() => choose(true)}
    />
  );
};

export default RemindButton;
