import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectConnected} from '../store/room/selectors';

/** The `amount` that says most about a lot now, and its `label`. Only while linked to its room is an open lot's price known. */
const useLotPrice = ({id, status, finalPrice, startPrice}) => {
  const {t} = useTranslation();
  const highBid = useSelector(state => {
    const {lot} = state.room;
    const isHeard = lot?.itemId === id && selectConnected(state);
    return isHeard && lot.bidCount > 0 && lot.price;
  });
  if (status === 'sold') {
    return {amount: finalPrice, label: t('kit.lot.soldFor')};
  }
  return highBid
    ? {amount: highBid, label: t('kit.lot.currentPrice')}
    : {amount: startPrice, label: t('kit.lot.startPrice')};
};

export default useLotPrice;
