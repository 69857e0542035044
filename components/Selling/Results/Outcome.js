import {useTranslation} from 'react-i18next';
import {SALE_STAGE_LOOKS} from '../../../constants/saleStages';
import useFormat from '../../../hooks/useFormat';
import Badge from '../../Kit/Badge';
import Price from '../../Kit/Price';
import Stack from '../../Kit/Stack';
import StatusPill from '../../Kit/StatusPill';
import Text from '../../Kit/Text';

/** How a lot ended, and for how much. */
const Outcome = ({result, sold}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {status, currency, highBid, reservePrice} = result;
  const stage =
    (result.fellThrough && 'fellThrough') ||
    (result.completedAt && 'completed');
  const badge = name => (
    <Badge label={t(`selling.results.${name}`)} {...SALE_STAGE_LOOKS[name]} />
  );
  const fact = (name, amount) => (
    <Text variant="caption" tone="muted">
      {t(`selling.${name}`, {amount: amount && format.money(amount, currency)})}
    </Text>
  );
  const missed = status === 'unsold' && !result.fellThrough;

  return (
    <>
      <Stack row wrap gap={1.5}>
        {sold && (
          <Price
            maxScale={1.6}
            amount={result.finalPrice}
            currency={currency}
          />
        )}
        {stage ? badge(stage) : <StatusPill status={status} />}
        {result.rerun && badge('rerun')}
      </Stack>
      {missed && fact(highBid ? 'results.highBid' : 'results.noBids', highBid)}
      {missed && highBid && reservePrice && fact('items.reserve', reservePrice)}
    </>
  );
};

export default Outcome;
