import {useTranslation} from 'react-i18next';
import useFormat from '../../../hooks/useFormat';
import Banner from '../../Kit/Banner';

const LOOKS = {
  open: {tone: 'brand', icon: 'hourglass-outline'},
  accepted: {tone: 'success'},
  declined: {tone: 'muted', icon: 'close-circle-outline'},
  expired: {tone: 'muted', icon: 'time-outline'},
};

const OfferState = ({offer, currency}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Banner
      {...LOOKS[offer.status]}
      message={t(`selling.offer.${offer.status}`, {
        name: format.name(offer.buyer),
        amount: format.money(offer.amount, currency),
        when: format.when(offer.expiresAt),
      })}
    />
  );
};

export default OfferState;
