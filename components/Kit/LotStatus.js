import {useTranslation} from 'react-i18next';
import Badge from './Badge';
import StatusPill from './StatusPill';

const LotStatus = ({item: {status, won}}) => {
  const {t} = useTranslation();
  if (won) {
    return (
      <Badge solid tone="success" icon="trophy" label={t('kit.lot.won')} />
    );
  }
  return status !== 'pending' && <StatusPill status={status} />;
};

export default LotStatus;
