import {useTranslation} from 'react-i18next';
import {STARS} from '../../constants/ratings';
import Stack from './Stack';
import Star from './Star';
import Text from './Text';

const Stars = ({value, count, size = 14}) => {
  const {t} = useTranslation();
  if (count === 0) {
    return (
      <Text variant="caption" tone="muted">
        {t('kit.stars.none')}
      </Text>
    );
  }
  const average = Number(value).toFixed(1);
  return (
    <Stack
      row
      wrap
      gap={1}
      accessible
      role="img"
      aria-label={t('kit.stars.outOfFive', {value: Number(average)})}>
      <Stack row gap={0.5}>
        {STARS.map(star => (
          <Star key={star} fill={value - star + 1} size={size} />
        ))}
      </Stack>
      {count > 0 && (
        <Text
          variant="caption"
          tone="muted"
          maxScale={1.4}>{`${average} (${count})`}</Text>
      )}
    </Stack>
  );
};

export default Stars;
