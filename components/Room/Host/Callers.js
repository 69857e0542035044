import {useTranslation} from 'react-i18next';
import Badge from '../../Kit/Badge';

/** How many buyers asked to be called for a lot. */
const Callers = ({item: {callCount}}) => {
  const {t} = useTranslation();
  return (
    callCount > 0 && (
      <Badge
        tone="warning"
        icon="star"
        label={t('room.queue.callers', {count: callCount})}
      />
    )
  );
};

export default Callers;
