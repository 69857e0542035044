import {useTranslation} from 'react-i18next';
import useQueue from '../../../hooks/useQueue';
import ActionSheet from '../../Kit/ActionSheet';
import {openItem} from '../lots';
import useRequest from '../useRequest';

/** What the host can do with a lot that is waiting. */
const QueueActions = ({show, item, onEdit, onOpened, onMoved, onClose}) => {
  const {t} = useTranslation();
  const ask = useRequest();
  const {queue, shift} = useQueue(show);
  const place = queue.indexOf(item?.id);
  const last = queue.length - 1;
  const blocked = Boolean(openItem(show));

  const move = (label, icon, to) => ({
    icon,
    label: t(label),
    onPress: () => {
      shift(item, to - place);
      onMoved();
    },
  });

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
        place > 0 && move('room.queue.makeNext', 'arrow-up-circle-outline', 0),
        place > 1 && move('room.queue.up', 'arrow-up', place - 1),
        place < last && move('room.queue.down', 'arrow-down', place + 1),
        place < last - 1 &&
          move('selling.move.last', 'arrow-down-circle-outline', last),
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
