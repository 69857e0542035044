import {useTranslation} from 'react-i18next';
import {
  Progress,
  Ribbon,
  Thumbnail,
  Track,
  Veil,
} from '../../../assets/css/ItemEditor.styles';
import Icon from '../../Kit/Icon';
import Photo from '../../Kit/Photo';
import Text from '../../Kit/Text';

const CAPTION = {
  variant: 'caption',
  weight: 'semibold',
  tone: 'white',
  align: 'center',
  maxScale: 1.2,
};

const PhotoTile = ({photo, name, main, ...props}) => {
  const {t} = useTranslation();
  const sending = photo.progress !== undefined;
  const percent = `${Math.round(photo.progress * 100)}%`;
  const state = (photo.error && 'failed') || (sending && 'sending');

  return (
    <Thumbnail
      label={state ? t(`selling.photos.${state}`, {name}) : name}
      {...props}>
      <Photo size={84} url={photo.url} uri={photo.uri} />
      {sending && (
        <Veil>
          <Text ltr {...CAPTION}>
            {percent}
          </Text>
          <Track>
            <Progress style={{width: percent}} />
          </Track>
        </Veil>
      )}
      {photo.error && (
        <Veil>
          <Icon name="alert-circle" size={28} tone="white" />
        </Veil>
      )}
      {main && !state && (
        <Ribbon>
          <Text {...CAPTION}>{t('selling.photos.main')}</Text>
        </Ribbon>
      )}
    </Thumbnail>
  );
};

export default PhotoTile;
