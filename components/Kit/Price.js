import {formatAmount} from '@dallal/rules/money';
import {useTranslation} from 'react-i18next';
import Text from './Text';

const Price = ({amount, currency, ...props}) => {
  const {i18n} = useTranslation();
  return (
    <Text weight="bold" {...props}>
      {formatAmount(amount, currency, i18n.language)}
    </Text>
  );
};

export default Price;
