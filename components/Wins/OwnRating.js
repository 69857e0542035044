import {useTranslation} from 'react-i18next';
import Stack from '../Kit/Stack';
import Stars from '../Kit/Stars';
import Text from '../Kit/Text';

const OwnRating = ({rating}) => {
  const {t} = useTranslation();
  return (
    <Stack gap={1}>
      <Stack row wrap gap={2} justify="space-between">
        <Text variant="label">{t('wins.rating.yours')}</Text>
        <Stars value={rating.stars} size={18} />
      </Stack>
      {rating.comment ? (
        <Text variant="label" weight="regular" tone="muted">
          {rating.comment}
        </Text>
      ) : null}
    </Stack>
  );
};

export default OwnRating;
