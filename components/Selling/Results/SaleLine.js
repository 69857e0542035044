import {useTranslation} from 'react-i18next';
import {LineTitle} from '../../../assets/css/Results.styles';
import {SALE_STAGE_LOOKS} from '../../../constants/saleStages';
import Badge from '../../Kit/Badge';
import Price from '../../Kit/Price';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';

const SaleLine = ({item, currency}) => {
  const {t} = useTranslation();
  return (
    <Stack row wrap gap={2} align="flex-start" justify="flex-end">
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
        currency={currency}
      />
    </Stack>
  );
};

export default SaleLine;
