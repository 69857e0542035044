import {isFrozen} from '@dallal/rules/shows';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {ItemSlot, Terms} from '../../assets/css/ShowEditor.styles';
import useFormat from '../../hooks/useFormat';
import {timerText} from '../../utils/timer';
import Badge from '../Kit/Badge';
import Card from '../Kit/Card';
import Icon from '../Kit/Icon';
import IconButton from '../Kit/IconButton';
import Price from '../Kit/Price';
import Stack from '../Kit/Stack';
import StatusPill from '../Kit/StatusPill';
import Text from '../Kit/Text';
import PhotoRow from './PhotoRow';

const ItemCard = ({
  item,
  currency,
  arranging,
  first,
  last,
  onEdit,
  onOptions,
  onShift,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const pending = !isFrozen(item);
  const arrow = (way, step, disabled) => (
    <IconButton
      icon={`chevron-${way}`}
      tone="brand"
      label={t(`selling.items.${way}`, {title: item.title})}
      disabled={disabled}
      onPress={() => onShift(item, step)}
    />
  );

  return (
    <ItemSlot>
      <Card flush>
        <PhotoRow
          photoUrl={item.photoUrls[0]}
          number={item.position}
          title={item.title}
          onPress={() => (pending && !arranging ? onEdit : onOptions)(item)}
          onOptions={() => onOptions(item)}
          trailing={
            arranging &&
            pending && (
              <Stack gap={0}>
                {arrow('up', -1, first)}
                {arrow('down', 1, last)}
              </Stack>
            )
          }>
          <Price
            variant="label"
            tone="brand"
            maxScale={1.6}
            amount={item.startPrice}
            currency={currency}
          />
          <Terms>
            <Stack row gap={1}>
              <Icon name="timer-outline" size={14} tone="muted" />
              <Text variant="caption" tone="muted">
                {timerText(t, item.timerSec)}
              </Text>
            </Stack>
            {item.reservePrice && (
              <Label variant="caption" tone="muted">
                {t('selling.items.reserve', {
                  amount: format.money(item.reservePrice, currency),
                })}
              </Label>
            )}
          </Terms>
          {!pending && <StatusPill status={item.status} />}
          {pending && item.callCount > 0 && (
            <Badge
              icon="star"
              tone="warning"
              label={t('selling.items.waiting', {count: item.callCount})}
            />
          )}
        </PhotoRow>
      </Card>
    </ItemSlot>
  );
};

export default memo(ItemCard);
