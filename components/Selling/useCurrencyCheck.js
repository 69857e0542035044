import {restate} from '@dallal/rules/shows';
import {useTranslation} from 'react-i18next';
import useConfirm from '../../hooks/useConfirm';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';

/**
 * Prices keep their figures when items pass from one currency to another.
 * Resolves to true once the seller has agreed to that, and to false, naming the
 * item, when a figure could be kept only by rounding it.
 */
const useCurrencyCheck = () => {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const format = useFormat();
  const toast = useToast();

  return async (items, from, to) => {
    if (from === to || items.length === 0) {
      return true;
    }
    const prices = items.flatMap(({title, startPrice, reservePrice}) =>
      [startPrice, reservePrice]
        .filter(Boolean)
        .map(price => ({title, price, restated: restate(price, to)})),
    );
    const unfit = prices.find(({restated}) => !restated);
    const {title, price, restated} = unfit ?? prices[0];
    const words = {
      title,
      price: format.money(price, from),
      currency: format.currency(to),
    };
    if (unfit) {
      toast.error(t('selling.currency.unfit', words));
      return false;
    }
    return confirm({
      title: t('selling.currency.title'),
      message: t('selling.currency.message', {
        ...words,
        becomes: format.money(restated, to),
      }),
      confirmLabel: t('selling.currency.confirm'),
    });
  };
};

export default useCurrencyCheck;
