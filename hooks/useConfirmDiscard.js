import {useTranslation} from 'react-i18next';
import useConfirm from './useConfirm';

/** Returns `(edited, close)`, which asks before closing on what was typed. */
const useConfirmDiscard = () => {
  const {t} = useTranslation();
  const confirm = useConfirm();

  return async (edited, close) => {
    const agreed =
      !edited ||
      (await confirm({
        title: t('kit.leave.title'),
        message: t('kit.leave.message'),
        confirmLabel: t('kit.leave.discard'),
        cancelLabel: t('kit.leave.stay'),
        destructive: true,
      }));
    if (agreed) {
      close();
    }
  };
};

export default useConfirmDiscard;
