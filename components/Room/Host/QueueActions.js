import {useTranslation} from 'react-i18next';
import useToast from '../../../hooks/useToast';
import {useReorderItemsMutation} from '../../../store/api/selling';
import {moved} from '../../../utils/order';
import ActionSheet from '../../Kit/ActionSheet';
import {openItem, waitingItems} from '../lots';
import useRequest from '../useRequest';

/** What the host can do with a lot that is waiting. */
const QueueActions = ({show, item, onEdit, onOpened, onClose}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const ask = useRequest();
  const [reorder] = useReorderItemsMutation();
  const ids = waitingItems(show).map(({id}) => id);
  const place = ids.indexOf(item?.id);
  const blocked = Boolean(openItem(show));

  const move = (key, icon, to) =>
    to !== place &&
    ids[to] && {
      icon,
      label: t(`room.queue.${key}`),
      onPress: () =>
        reorder({showId: show.id, itemIds: moved(ids, place, to)})
          .unwrap()
          .catch(toast.refusal),
    };

  const open = async () => {
    if (await ask('lot:open', {itemId: item.id, timerSec: item.timerSec})) {
      onOpened();
    }
  };

  return (
    <ActionSheet
      visible={place >= 0}
      title={item?.title}
      onClose={onClose}
      actions={[
        {
          icon: 'flash-outline',
          label: t('room.queue.open'),
          hint: blocked ? t('refusals.lot_already_open') : undefined,
          disabled: blocked,
          onPress: open,
        },
        move('makeNext', 'arrow-up-circle-outline', 0),
        place > 1 && move('up', 'arrow-up', place - 1),
        move('down', 'arrow-down', place + 1),
        {
          icon: 'create-outline',
          label: t('room.queue.edit'),
          onPress: () => onEdit(item.id),
        },
        {
          icon: 'remove-circle-outline',
          label: t('room.host.skip'),
          onPress: () => ask('lot:skip', {itemId: item.id}),
        },
      ]}
    />
  );
};

export default QueueActions;
