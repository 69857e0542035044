import {thumbnailOf} from '@dallal/rules/photos';
import {useState} from 'react';
import {Frame, Picture} from '../../assets/css/Kit/Photo.styles';
import useServerAddress from '../../hooks/useServerAddress';
import Icon from './Icon';

const Photo = ({url, uri, full, size, fit = 'cover', label, style}) => {
  const addressOf = useServerAddress();
  const [broken, setBroken] = useState(null);
  const address = uri ?? (url && addressOf(full ? url : thumbnailOf(url)));
  const access = label
    ? {accessible: true, role: 'img', 'aria-label': label}
    : {'aria-hidden': true};

  return (
    <Frame $size={size} $fit={fit} style={style} {...access}>
      {address && address !== broken ? (
        <Picture
          // A phone would go on showing the last picture until the next has loaded.
          key={address}
          source={{uri: address}}
          resizeMode={fit}
          onError={() => setBroken(address)}
        />
      ) : (
        <Icon name="image-outline" size={28} tone="placeholder" />
      )}
    </Frame>
  );
};

export default Photo;
