import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {v5 as uuidFrom} from 'uuid';
import useToast from '../../../hooks/useToast';
import {useRerunItemMutation} from '../../../store/api/selling';
import Badge from '../../Kit/Badge';
import IconButton from '../../Kit/IconButton';
import {itemOf} from '../lots';

/**
 * Puts an unsold or skipped lot back in the queue. The new lot's id follows from
 * the old one's, so a second tap, on any device, makes no second copy.
 */
const RunAgain = ({show, item}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const [rerun, {isLoading}] = useRerunItemMutation();
  const id = useMemo(
    () => uuidFrom(`rerun:${item.id}`, uuidFrom.URL),
    [item.id],
  );

  return itemOf(show, id) ? (
    <Badge tone="success" icon="checkmark" label={t('room.queue.requeued')} />
  ) : (
    <IconButton
      variant="tinted"
      icon="refresh"
      label={t('room.queue.rerun', {title: item.title})}
      disabled={isLoading}
      onPress={() =>
        rerun({id, itemId: item.id, showId: show.id})
          .unwrap()
          .catch(toast.refusal)
      }
    />
  );
};

export default RunAgain;
