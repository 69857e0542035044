import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Label} from '../../assets/css/Kit/Controls.styles';
import {SALE_STAGE_LOOKS} from '../../constants/saleStages';
import useFormat from '../../hooks/useFormat';
import useMe from '../../hooks/useMe';
import Badge from '../Kit/Badge';
import Card from '../Kit/Card';
import ContactButtons from '../Kit/ContactButtons';
import Divider from '../Kit/Divider';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import ItemSummary from './ItemSummary';
import OwnRating from './OwnRating';
import RateSeller from './RateSeller';
import SoldBy from './SoldBy';

const stageOf = ({fellThrough, completedAt}) => {
  if (fellThrough) {
    return 'fellThrough';
  }
  return completedAt ? 'completed' : 'arranging';
};

const WinCard = ({win}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const me = useMe();
  const {title, showTitle, finalPrice, currency, seller, rating} = win;
  const stage = stageOf(win);

  return (
    <Card role="article" aria-label={title}>
      <Stack row wrap gap={2} justify="space-between">
        <Badge label={t(`wins.stage.${stage}`)} {...SALE_STAGE_LOOKS[stage]} />
        <Label variant="caption" tone="muted">
          {format.when(win.wonAt)}
        </Label>
      </Stack>
      <ItemSummary
        item={win}
        showTitle={showTitle}
        amount={finalPrice}
        currency={currency}
        lost={win.fellThrough}
      />
      <Divider />
      <SoldBy seller={seller} />
      {win.fellThrough ? (
        <Text variant="label" weight="regular" tone="muted">
          {t('wins.fellThrough')}
        </Text>
      ) : (
        <ContactButtons
          person={seller}
          message={t(`wins.greeting.${stage}`, {
            seller: seller.displayName,
            buyer: me.displayName,
            title,
            price: format.money(finalPrice, currency),
          })}
        />
      )}
      {rating && <OwnRating rating={rating} />}
      {stage === 'completed' && !rating && !seller.deleted && (
        <RateSeller win={win} />
      )}
    </Card>
  );
};

export default memo(WinCard);
