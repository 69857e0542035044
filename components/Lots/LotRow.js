import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {LotBody, LotFrame} from '../../assets/css/Kit/Lot.styles';
import useFormat from '../../hooks/useFormat';
import useLotPrice from '../../hooks/useLotPrice';
import {isUndecided} from '../../utils/lots';
import Badge from '../Kit/Badge';
import Photo from '../Kit/Photo';
import Price from '../Kit/Price';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import LotStatus from './LotStatus';

const MaximumBadge = ({amount, currency}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Badge
      tone="brand"
      icon="lock-closed"
      label={t('kit.maximum.badge', {amount: format.money(amount, currency)})}
    />
  );
};

const PriceLine = ({item, currency}) => {
  const {amount, label} = useLotPrice(item);
  return (
    <Stack row wrap gap={1}>
      <Text variant="caption" tone="muted" maxScale={1.4}>
        {label}
      </Text>
      <Price
        variant="label"
        maxScale={1.4}
        amount={amount}
        currency={currency}
      />
    </Stack>
  );
};

const LotRow = ({item, caption, currency, onPress, trailing, style}) => {
  const {t} = useTranslation();

  return (
    <LotFrame style={style}>
      <LotBody as={onPress ? undefined : View} onPress={onPress}>
        <Photo url={item.photoUrls[0]} size={72} />
        <Stack grow gap={0.5}>
          <Stack row wrap gap={2}>
            <Label
              variant="caption"
              weight="medium"
              tone="muted"
              numberOfLines={1}>
              {caption ?? t('kit.lot.number', {number: item.position})}
            </Label>
            <LotStatus item={item} />
          </Stack>
          <Text variant="label" weight="semibold" numberOfLines={2}>
            {item.title}
          </Text>
          <PriceLine item={item} currency={currency} />
          {item.myMaximum && isUndecided(item) && (
            <MaximumBadge amount={item.myMaximum} currency={currency} />
          )}
        </Stack>
      </LotBody>
      {trailing}
    </LotFrame>
  );
};

export default LotRow;
