import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import useToast from '../../../hooks/useToast';
import {useRerunItemMutation} from '../../../store/api/selling';
import Badge from '../../Kit/Badge';
import IconButton from '../../Kit/IconButton';

/** Puts an unsold or skipped lot back, at the end of the queue. */
const RunAgain = ({show, item}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const [rerun, {isLoading, isSuccess}] = useRerunItemMutation();
  const [id] = useState(uuid);

  return item.rerun || isSuccess ? (
    <Badge tone="success" icon="checkmark" label={t('room.queue.requeued')} />
  ) : (
    <IconButton
      variant="tinted"
      icon="repeat"
      label={t('room.queue.rerun', {title: item.title})}
      disabled={isLoading}
      onPress={() =>
        rerun({id, itemId: item.id, showId: show.id})
          .unwrap()
          .then(
            ({position}) =>
              toast.success(t('room.host.requeued', {number: position})),
            toast.refusal,
          )
      }
    />
  );
};

export default RunAgain;
