import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Source} from '../../../assets/css/ItemEditor.styles';
import {useServices} from '../../../context/ServicesContext';
import Banner from '../../Kit/Banner';
import Icon from '../../Kit/Icon';
import Stack from '../../Kit/Stack';
import Text from '../../Kit/Text';

const SOURCES = {
  camera: {icon: 'camera-outline', open: picker => picker.fromCamera()},
  gallery: {
    icon: 'images-outline',
    open: (picker, room) => picker.fromGallery(room),
  },
};

const PhotoSources = ({room, roomy, invalid, disabled, onPicked}) => {
  const {t} = useTranslation();
  const {picker, permissions} = useServices();
  const [trouble, setTrouble] = useState(null);
  const picking = useRef(false);

  const ask = async source => {
    const access = await permissions.request(source);
    if (access === 'granted') {
      return SOURCES[source].open(picker, room);
    }
    return {status: access === 'unavailable' ? access : 'refused'};
  };

  const choose = async source => {
    if (picking.current) {
      return;
    }
    picking.current = true;
    setTrouble(null);
    const {status, photos} = await ask(source);
    picking.current = false;
    if (status === 'picked') {
      onPicked(photos.slice(0, room));
    } else if (status !== 'cancelled') {
      setTrouble({source, status});
    }
  };

  return (
    <>
      <Stack row wrap gap={2} align="stretch">
        {Object.entries(SOURCES).map(([source, {icon}]) => (
          <Source
            key={source}
            label={t(`selling.${source}.name`)}
            disabled={disabled}
            $roomy={roomy}
            $invalid={invalid}
            onPress={() => choose(source)}>
            <Icon name={icon} size={roomy ? 26 : 20} tone="brand" />
            <Text variant="label" weight="semibold" tone="brand" maxScale={1.6}>
              {t(`selling.${source}.name`)}
            </Text>
          </Source>
        ))}
      </Stack>
      {trouble && (
        <Banner
          message={t(`selling.${trouble.source}.${trouble.status}`)}
          action={
            trouble.status === 'refused' && {
              label: t('kit.openSettings'),
              onPress: () => permissions.openSettings(),
            }
          }
        />
      )}
    </>
  );
};

export default PhotoSources;
