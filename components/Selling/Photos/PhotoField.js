import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useRefusalText from '../../../hooks/useRefusalText';
import ActionSheet from '../../Kit/ActionSheet';
import Banner from '../../Kit/Banner';
import Field from '../../Kit/Field';
import Stack from '../../Kit/Stack';
import PhotoSources from './PhotoSources';
import PhotoTile from './PhotoTile';

const PhotoField = ({uploads, disabled, ...frame}) => {
  const {t} = useTranslation();
  const refusalText = useRefusalText();
  const [chosenKey, setChosenKey] = useState(null);
  const {photos, limit, error} = uploads;
  const chosen = photos.findIndex(photo => photo.key === chosenKey);
  const failed = photos.filter(photo => photo.error);
  const several = limit > 1;
  // A new cover takes the place of the old one.
  const room = several ? limit - photos.length : 1;

  const nameOf = index =>
    several ? t('selling.photos.numbered', {number: index + 1}) : frame.label;
  const move = (name, icon, to) => ({
    label: t(`selling.photos.${name}`),
    icon,
    onPress: () => uploads.move(chosen, to),
  });

  return (
    <Field error={error?.message} {...frame}>
      {photos.length > 0 && (
        <Stack row wrap gap={2}>
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.key}
              photo={photo}
              name={nameOf(index)}
              main={several && index === 0}
              disabled={disabled}
              onPress={() => setChosenKey(photo.key)}
            />
          ))}
        </Stack>
      )}
      {failed.length > 0 && (
        <Banner
          tone="danger"
          title={t('selling.photos.notSent', {count: failed.length})}
          message={refusalText(failed[0].error)}
          action={{
            label: t('kit.retry'),
            onPress: () => failed.forEach(uploads.retry),
          }}
        />
      )}
      {room > 0 && (
        <PhotoSources
          room={room}
          roomy={several && photos.length === 0}
          invalid={Boolean(error?.message)}
          disabled={disabled}
          onPicked={uploads.add}
        />
      )}
      <ActionSheet
        visible={chosen >= 0}
        title={nameOf(chosen)}
        onClose={() => setChosenKey(null)}
        actions={[
          chosen > 0 && move('makeMain', 'star-outline', 0),
          chosen > 1 && move('earlier', 'arrow-back', chosen - 1),
          chosen < photos.length - 1 &&
            move('later', 'arrow-forward', chosen + 1),
          {
            label: t('selling.photos.remove'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => uploads.remove(chosen),
          },
        ]}
      />
    </Field>
  );
};

export default PhotoField;
