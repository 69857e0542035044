import {CURRENCIES} from '@dallal/rules/money';
import useFormat from './useFormat';

const useCurrencyOptions = () => {
  const format = useFormat();
  return Object.keys(CURRENCIES).map(code => ({
    value: code,
    label: format.currency(code),
    hint: code,
  }));
};

export default useCurrencyOptions;
