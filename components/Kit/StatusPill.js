import {useTranslation} from 'react-i18next';
import useRunningLate from '../../hooks/useRunningLate';
import Badge from './Badge';

const LOOKS = {
  draft: {icon: 'create-outline'},
  scheduled: {tone: 'brand', icon: 'calendar-outline'},
  late: {tone: 'warning', icon: 'time-outline'},
  live: {tone: 'live', icon: 'radio'},
  cancelled: {tone: 'danger'},
  pending: {tone: 'brand'},
  open: {tone: 'live', icon: 'flash'},
  sold: {tone: 'success', icon: 'checkmark'},
  unsold: {tone: 'warning'},
};

const StatusPill = ({status, scheduledAt, ...props}) => {
  const {t} = useTranslation();
  const shown = useRunningLate({status, scheduledAt}) ? 'late' : status;
  return (
    <Badge label={t(`kit.status.${shown}`)} {...LOOKS[shown]} {...props} />
  );
};

export default StatusPill;
