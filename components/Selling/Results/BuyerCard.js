import {useRecyclingState} from '@shopify/flash-list';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {LineTitle} from '../../../assets/css/Results.styles';
import {SALE_STAGE_LOOKS} from '../../../constants/saleStages';
import Badge from '../../Kit/Badge';
import Button from '../../Kit/Button';
import Card from '../../Kit/Card';
import Divider from '../../Kit/Divider';
import Price from '../../Kit/Price';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';
import BuyerContact from './BuyerContact';
import SettleSheet from './SettleSheet';

const BuyerCard = ({show, row: {buyer, items, total}}) => {
  const {t} = useTranslation();
  const [settling, setSettling] = useRecyclingState(null, [buyer.id]);
  const unsettled = items.filter(item => !item.completedAt);

  return (
    <Card>
      <BuyerContact show={show} buyer={buyer} items={items} total={total} />
      <Divider />
      {items.map(item => (
        <Stack
          key={item.id}
          row
          wrap
          gap={2}
          align="flex-start"
          justify="flex-end">
          <Text variant="label" tone="muted">
            {String(item.position)}
          </Text>
          <LineTitle>
            <Text variant="label" weight="regular" numberOfLines={2}>
              {item.title}
            </Text>
            {item.completedAt && (
              <Badge
                {...SALE_STAGE_LOOKS.completed}
                label={t('selling.results.completed')}
              />
            )}
          </LineTitle>
          <Price
            variant="label"
            weight="medium"
            amount={item.finalPrice}
            currency={show.currency}
          />
        </Stack>
      ))}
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
