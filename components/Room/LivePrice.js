import {formatAmount} from '@dallal/rules/money';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import Text from '../Kit/Text';
import useRoom from './useRoom';

const variantFor = ({length}) =>
  length > 13 ? 'heading' : length > 11 ? 'title' : 'display';

/** The lot's price. A longer one is set smaller on the same line, so nothing moves. */
const LivePrice = ({currency}) => {
  const {t, i18n} = useTranslation();
  const {type, isBroad} = useTheme();
  const {lineHeight} = type('display', 1);
  const price = useRoom(room => room.lot?.price);
  const amount = formatAmount(price, currency, i18n.language);
  return (
    <Text
      aria-label={t('room.lot.price', {amount})}
      variant={isBroad ? 'display' : variantFor(amount)}
      weight="bold"
      tone="white"
      maxScale={1}
      style={{lineHeight}}>
      {amount}
    </Text>
  );
};

export default LivePrice;
