import {useTranslation} from 'react-i18next';
import useConfirm from './useConfirm';

/**
 * Returns `(edited, close)`, which asks before closing on what was typed.
 * `wording` is the key of the question's strings.
 */
const useConfirmDiscard = (wording = 'kit.leave') => {
  const {t} = useTranslation();
  const confirm = useConfirm();

  return async (edited, close) => {
    const agreed =
      !edited ||
      (await confirm({
        title: t(`${wording}.title`),
        message: t(`${wording}.message`),
        confirmLabel: t(`${wording}.discard`),
        cancelLabel: t(`${wording}.stay`),
        destructive: true,
      }));
    if (agreed) {
      close();
    }
  };
};

export default useConfirmDiscard;
