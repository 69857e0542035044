import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

// Only all four together make the picker turn HEIC into JPEG.
const SHRUNK_JPEG = {
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};
const STATUS_OF_ERROR = {
  permission: 'refused',
  camera_unavailable: 'unavailable',
};

const toPhoto = ({uri, type, fileName}) => ({
  uri,
  // Android cannot send a part without a type. The server goes by the bytes.
  part: {uri, type: type ?? 'image/jpeg', name: fileName ?? 'photo.jpg'},
});

const pick = async (launch, limit) => {
  const {
    didCancel,
    errorCode,
    assets = [],
  } = await launch({
    ...SHRUNK_JPEG,
    mediaType: 'photo',
    selectionLimit: limit,
  });
  if (didCancel) {
    return {status: 'cancelled'};
  }
  // A photo that iCloud could not deliver comes back with no width, and the
  // file chooser of an older Android ignores the limit.
  const photos = assets
    .filter(({width}) => width > 0)
    .slice(0, limit)
    .map(toPhoto);
  return photos.length > 0
    ? {status: 'picked', photos}
    : {status: STATUS_OF_ERROR[errorCode] ?? 'failed'};
};

export const picker = {
  fromCamera: () => pick(launchCamera, 1),
  fromGallery: limit => pick(launchImageLibrary, limit),
};
