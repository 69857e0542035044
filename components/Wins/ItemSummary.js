import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {Amount, Thumbnail} from '../../assets/css/Won.styles';
import PhotoViewer from '../Kit/PhotoViewer';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import Touchable from '../Kit/Touchable';

const ItemSummary = ({item, showTitle, amount, currency, lost}) => {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const [enlarged, setEnlarged] = useState(null);
  const {title, photoUrls} = item;

  return (
    <Stack row={!isLargeText} align={isLargeText ? 'stretch' : 'flex-start'}>
      <Touchable
        label={t('wins.photos', {title})}
        onPress={() => setEnlarged(0)}>
        <Thumbnail url={photoUrls[0]} size={84} $lost={lost} />
      </Touchable>
      <Stack grow={!isLargeText} gap={0.5}>
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {showTitle}
        </Text>
        <Amount
          amount={amount}
          currency={currency}
          variant="heading"
          maxScale={1.5}
          tone={lost ? 'muted' : 'text'}
          $lost={lost}
        />
      </Stack>
      <PhotoViewer
        urls={photoUrls}
        index={enlarged}
        label={title}
        onClose={() => setEnlarged(null)}
      />
    </Stack>
  );
};

export default ItemSummary;
