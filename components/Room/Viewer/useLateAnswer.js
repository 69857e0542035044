import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import useFormat from '../../../hooks/useFormat';
import useToast from '../../../hooks/useToast';

/** Gives the way to say what became of a bid in doubt. It names the lot, since the show may have moved on. */
const useLateAnswer = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();

  return useCallback(
    ({amount, currency, title}, {ok}) => {
      const words = {title, amount: format.money(amount, currency)};
      if (ok) {
        toast.success(t('room.doubt.placed', words));
      } else {
        toast.error(t('room.doubt.notPlaced', words));
      }
    },
    [format, t, toast],
  );
};

export default useLateAnswer;
