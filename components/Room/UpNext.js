import {useTranslation} from 'react-i18next';
import Price from '../Kit/Price';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import LotHeading from './LotHeading';

const UpNext = ({show, item, ...props}) => {
  const {t} = useTranslation();
  return (
    <LotHeading
      item={item}
      caption={t('room.lot.next', {title: item.title})}
      {...props}>
      <Stack row wrap gap={1}>
        <Text variant="caption" tone="muted" maxScale={1.2}>
          {t('room.lot.startsAt')}
        </Text>
        <Price
          variant="heading"
          maxScale={1.2}
          amount={item.startPrice}
          currency={show.currency}
        />
      </Stack>
    </LotHeading>
  );
};

export default UpNext;
