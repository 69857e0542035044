import {OFFER_HOURS} from '@dallal/rules/shows';
import {useTranslation} from 'react-i18next';
import useConfirm from '../../../hooks/useConfirm';
import useFormat from '../../../hooks/useFormat';
import {useOfferSecondChanceMutation} from '../../../store/api/selling';
import useAttempt from '../useAttempt';

/** The button that offers a lot to its best remaining bidder, if it has one. */
const useSecondChance = ({id, canOffer, nextOfferAmount, currency}) => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const format = useFormat();
  const {attempt, running} = useAttempt();
  const [offer] = useOfferSecondChanceMutation();

  const onPress = async () => {
    const agreed = await confirm({
      title: t('selling.offer.title', {
        amount: format.money(nextOfferAmount, currency),
      }),
      message: t('selling.offer.message', {hours: OFFER_HOURS}),
      confirmLabel: t('selling.offer.confirm'),
    });
    if (agreed) {
      attempt(id, () => offer(id).unwrap());
    }
  };

  return (
    canOffer && {
      label: t('selling.results.offer'),
      icon: 'hand-right-outline',
      loading: running.includes(id),
      onPress,
    }
  );
};

export default useSecondChance;
