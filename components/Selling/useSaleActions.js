import {OFFER_HOURS} from '@dallal/rules/shows';
import {useTranslation} from 'react-i18next';
import useConfirm from '../../hooks/useConfirm';
import useFormat from '../../hooks/useFormat';
import {
  useDropSaleMutation,
  useOfferSecondChanceMutation,
} from '../../store/api/selling';
import useAttempt from './useAttempt';

/** The acts that rescue a sale. Neither can be undone, so each asks first. */
const useSaleActions = () => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const format = useFormat();
  const {attempt, running} = useAttempt();
  const [dropSale] = useDropSaleMutation();
  const [offerSecondChance] = useOfferSecondChanceMutation();

  const ask = async (act, words, work) => {
    const agreed = await confirm({
      title: t(`selling.${act}.title`, words),
      message: t(`selling.${act}.message`, words),
      confirmLabel: t(`selling.${act}.confirm`),
      destructive: act === 'fallThrough',
    });
    if (agreed) {
      attempt(act, work);
    }
  };

  return {
    busy: running.length > 0,
    fallThrough: ({id, winner}) =>
      ask('fallThrough', {name: format.name(winner)}, () =>
        dropSale(id).unwrap(),
      ),
    offer: ({id, nextOfferAmount, currency}) =>
      ask(
        'offer',
        {amount: format.money(nextOfferAmount, currency), hours: OFFER_HOURS},
        () => offerSecondChance(id).unwrap(),
      ),
  };
};

export default useSaleActions;
