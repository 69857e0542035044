import {useTranslation} from 'react-i18next';
import useConfirm from '../../hooks/useConfirm';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';
import {useRecordActMutation} from '../../store/api/moderation';
import {TAKE_DOWN} from './acts';

/** An operator's acts on one target, which `subject` answers for. */
const useAct = ({targetType, targetId, subject}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const [recordAct, {isLoading}] = useRecordActMutation();

  const act = async (action, reason) => {
    const {error} = await recordAct({action, targetType, targetId, reason});
    if (error) {
      toast.refusal(error);
    } else {
      toast.success(t(`operator.${action}.done`));
    }
    return !error;
  };

  const askThenAct = async action =>
    (await confirm({
      title: t(`operator.${action}.title`, {name: format.name(subject)}),
      message: t(`operator.${action}.message`),
      confirmLabel: t(`operator.${action}.label`),
      destructive: Object.values(TAKE_DOWN).includes(action),
    })) && act(action);

  return {act, askThenAct, isActing: isLoading};
};

export default useAct;
