import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Quote} from '../../assets/css/Reports.styles';
import Photo from '../Kit/Photo';
import PhotoViewer from '../Kit/PhotoViewer';
import Stack from '../Kit/Stack';
import Text from '../Kit/Text';
import Touchable from '../Kit/Touchable';

/** The content as it stood when it was reported, whatever has become of it. */
const Snapshot = ({snapshot: {text, title, displayName, photoUrls}}) => {
  const {t} = useTranslation();
  const [enlarged, setEnlarged] = useState(null);
  const urls = [...new Set(photoUrls)];

  return (
    <Quote>
      <Text variant="caption" tone="muted">
        {t('operator.asReported')}
      </Text>
      <Text selectable weight="medium">
        {text ?? title ?? displayName}
      </Text>
      {urls.length > 0 && (
        <Stack row wrap gap={2}>
          {urls.map((url, index) => (
            <Touchable
              key={url}
              label={t('operator.photo', {number: index + 1})}
              onPress={() => setEnlarged(index)}>
              <Photo url={url} size={64} />
            </Touchable>
          ))}
          <PhotoViewer
            urls={urls}
            index={enlarged}
            label={title}
            onClose={() => setEnlarged(null)}
          />
        </Stack>
      )}
    </Quote>
  );
};

export default Snapshot;
