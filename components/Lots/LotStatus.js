import {useTranslation} from 'react-i18next';
import Badge from '../Kit/Badge';
import StatusPill from '../Kit/StatusPill';

const WonBadge = () => {
  const {t} = useTranslation();
  return <Badge solid tone="success" icon="trophy" label={t('kit.lot.won')} />;
};

const LotStatus = ({item: {status, won}}) =>
  won ? <WonBadge /> : status !== 'pending' && <StatusPill status={status} />;

export default LotStatus;
