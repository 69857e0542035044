import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useServices} from '../../../context/ServicesContext';
import useConfirm from '../../../hooks/useConfirm';
import useFormat from '../../../hooks/useFormat';
import useToast from '../../../hooks/useToast';
import {placeBid} from '../../../store/room/bidding';
import {reasonsToAsk} from '../../../store/room/controls';
import {budgetLeft} from '../../../utils/budget';
import {itemOf} from '../lots';
import useLateAnswer from './useLateAnswer';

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
  const tellLateAnswer = useLateAnswer();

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

      const {title} = itemOf(show, itemId);
      const offer = {itemId, amount, title, currency: show.currency};
      let doubted = false;
      haptics.play('tap');
      const answer = await store.dispatch(
        placeBid(offer, () => {
          doubted = true;
          toast.info(t('room.doubt.checking'));
        }),
      );

      if (!answer) {
        return false;
      }
      if (!answer.ok) {
        haptics.play('error');
      }
      if (doubted) {
        tellLateAnswer(offer, answer);
      } else if (!answer.ok) {
        toast.refusal({...answer, min: money(answer.min)});
      }
      return Boolean(answer.ok);
    },
    [confirm, format, haptics, show, store, t, tellLateAnswer, toast],
  );
};

export default useBid;
