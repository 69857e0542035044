import {useTranslation} from 'react-i18next';
import {Disc} from '../../assets/css/Kit/Controls.styles';
import {STARS} from '../../constants/ratings';
import Stack from './Stack';
import Star from './Star';

const StarsInput = ({value, onChange}) => {
  const {t} = useTranslation();
  return (
    <Stack
      row
      gap={2}
      justify="center"
      role="radiogroup"
      aria-label={t('kit.stars.label')}>
      {STARS.map(star => (
        <Disc
          key={star}
          role="radio"
          label={t('kit.stars.count', {count: star})}
          aria-checked={star === value}
          $fill="transparent"
          onPress={() => onChange(star)}>
          <Star fill={star <= value ? 1 : 0} size={36} />
        </Disc>
      ))}
    </Stack>
  );
};

export default StarsInput;
