import {isFrozen} from '@dallal/rules/shows';
import {useTranslation} from 'react-i18next';
import useConfirm from '../../hooks/useConfirm';
import {useDeleteItemMutation} from '../../store/api/selling';
import ActionSheet from '../Kit/ActionSheet';
import MoveSheet from './MoveSheet';
import RelistSheet from './RelistSheet';
import useAttempt from './useAttempt';

/** The sheets of an item in the editor. `chosen` is {item, sheet}, or null. */
const ItemOptions = ({show, chosen, onChoose, onEdit, onShift}) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {attempt} = useAttempt();
  const [deleteItem] = useDeleteItemMutation();
  // A live show moves on while a sheet is open.
  const item = chosen && show.items.find(({id}) => id === chosen.item.id);
  if (!item) {
    return null;
  }
  const pending = !isFrozen(item);
  const close = () => onChoose(null);
  const opens = (sheet, icon) => ({
    label: t(`selling.items.${sheet}`),
    icon,
    onPress: () => onChoose({item, sheet}),
  });

  const remove = async () => {
    const agreed = await confirm({
      title: t('selling.items.deleteTitle', {title: item.title}),
      message: t('selling.items.deleteMessage'),
      confirmLabel: t('selling.items.delete'),
      destructive: true,
    });
    if (agreed) {
      attempt(item.id, () => deleteItem(item.id).unwrap());
    }
  };

  if (chosen.sheet === 'move') {
    return (
      pending && (
        <MoveSheet
          items={show.items}
          item={item}
          onClose={close}
          onShift={step => onShift(item, step)}
        />
      )
    );
  }
  if (chosen.sheet === 'copy') {
    return <RelistSheet kind="copy" show={show} item={item} onClose={close} />;
  }
  return (
    <ActionSheet
      visible
      title={item.title}
      onClose={close}
      actions={[
        pending && {
          label: t('selling.edit'),
          icon: 'create-outline',
          onPress: () => onEdit(item),
        },
        pending && onShift && opens('move', 'swap-vertical'),
        opens('copy', 'copy-outline'),
        pending && {
          label: t('selling.items.delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );
};

export default ItemOptions;
