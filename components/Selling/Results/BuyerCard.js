import {useRecyclingState} from '@shopify/flash-list';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../Kit/Button';
import Card from '../../Kit/Card';
import Divider from '../../Kit/Divider';
import Price from '../../Kit/Price';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';
import BuyerContact from './BuyerContact';
import SaleLine from './SaleLine';
import SettleSheet from './SettleSheet';

const LOTS_ON_CARD = 10;

const BuyerCard = ({show, row: {buyer, items, total}, onList}) => {
  const {t} = useTranslation();
  const [settling, setSettling] = useRecyclingState(null, [buyer.id]);
  const unsettled = items.filter(item => !item.completedAt);

  return (
    <Card>
      <BuyerContact show={show} buyer={buyer} items={items} total={total} />
      <Divider />
      {items.slice(0, LOTS_ON_CARD).map(item => (
        <SaleLine key={item.id} item={item} currency={show.currency} />
      ))}
      {items.length > LOTS_ON_CARD && (
        <Button
          small
          variant="ghost"
          label={t('selling.results.allLots', {total: items.length})}
          onPress={() => onList(buyer.id)}
        />
      )}
      <Divider />
      <Stack row wrap gap={2} justify="space-between">
        <Text weight="semibold">
          {t('selling.results.buyerTotal', {
            lots: t('kit.lotCount', {count: items.length}),
          })}
        </Text>
        <Price
          variant="heading"
          tone="brand"
          amount={total}
          currency={show.currency}
        />
      </Stack>
      {unsettled.length > 0 && (
        <Stack gap={1}>
          <Button
            small
            icon="checkmark-done"
            label={t(
              unsettled.length > 1
                ? 'selling.results.completeAll'
                : 'selling.results.complete',
            )}
            onPress={() => setSettling({act: 'complete', items: unsettled})}
          />
          <Button
            small
            variant="ghost"
            tone="danger"
            label={t('selling.results.fallThrough')}
            onPress={() => setSettling({act: 'fallThrough', items: unsettled})}
          />
        </Stack>
      )}
      {settling && (
        <SettleSheet
          show={show}
          buyer={buyer}
          onClose={() => setSettling(null)}
          {...settling}
        />
      )}
    </Card>
  );
};

export default memo(BuyerCard);
