import {useTranslation} from 'react-i18next';
import {useSetBlockedMutation} from '../store/api/moderation';
import useConfirm from './useConfirm';
import useFormat from './useFormat';
import useToast from './useToast';

/** Each act takes a person, and resolves to whether it was done. */
const useBlock = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const [setBlocked] = useSetBlockedMutation();

  const save = async (person, blocked) => {
    const {error} = await setBlocked({userId: person.id, blocked});
    if (error) {
      toast.refusal(error);
    } else {
      const name = format.name(person);
      toast.success(
        t(blocked ? 'shell.block.done' : 'shell.block.undone', {name}),
      );
    }
    return !error;
  };

  return {
    block: async person =>
      (await confirm({
        title: t('shell.block.title', {name: format.name(person)}),
        message: t('shell.block.message'),
        confirmLabel: t('shell.block.confirm'),
        destructive: true,
      })) && save(person, true),
    unblock: person => save(person, false),
  };
};

export default useBlock;
