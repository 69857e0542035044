import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useServices} from '../../../context/ServicesContext';
import useConfirm from '../../../hooks/useConfirm';
import useFormat from '../../../hooks/useFormat';
import useToast from '../../../hooks/useToast';
import {placeBid} from '../../../store/room/bidding';
import {budgetLeft, reasonsToAsk} from '../../../store/room/controls';

/**
 * Gives `bid({itemId, amount, typed})`, which asks first where it should, sends
 * the bid and says what became of it. It resolves to whether the bid was placed.
 */
const useBid = show => {
  const {t} = useTranslation();
  const store = useStore();
  const {haptics} = useServices();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();

  return useCallback(
    async ({itemId, amount, typed}) => {
      const money = decimal => decimal && format.money(decimal, show.currency);
      const {lot, userId} = store.getState().room;
      const words = {
        amount: money(amount),
        price: money(lot.price),
        minimum: money(lot.minimum),
        left: money(show.budget && budgetLeft(show)),
      };

      const reasons = reasonsToAsk({amount, typed, lot, userId, show});
      const agreed =
        reasons.length === 0 ||
        (await confirm({
          title: t(`room.ask.${reasons[0]}.title`, words),
          message: reasons
            .map(reason => t(`room.ask.${reason}.message`, words))
            .join('\n'),
          confirmLabel: t('room.ask.confirm', words),
        }));
      if (!agreed) {
        return false;
      }

      let doubted = false;
      haptics.play('tap');
      const answer = await store.dispatch(
        placeBid({itemId, amount}, () => {
          doubted = true;
          toast.info(t('room.doubt.checking'));
        }),
      );

      if (answer?.ok && doubted) {
        toast.success(t('room.doubt.placed', words));
      } else if (answer && !answer.ok) {
        haptics.play('error');
        if (doubted) {
          toast.error(t('room.doubt.notPlaced', words));
        } else {
          toast.refusal({...answer, min: money(answer.min)});
        }
      }
      return Boolean(answer?.ok);
    },
    [confirm, format, haptics, show, store, t, toast],
  );
};

export default useBid;
