import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useToast from '../../../hooks/useToast';
import RailButton from '../RailButton';
import useChange from '../useChange';

const CameraButtons = ({stream}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const [muted, setMuted] = useState(false);
  const complain = () => toast.error(t('room.camera.failed'));

  // A stream that replaces a dead one must not turn the microphone back on.
  useChange(stream, () => stream.setMuted(muted).catch(complain));

  return (
    <>
      <RailButton
        icon="camera-reverse-outline"
        label={t('room.camera.flip')}
        onPress={() => stream.flip().catch(complain)}
      />
      <RailButton
        role="switch"
        aria-checked={muted}
        icon={muted ? 'mic-off' : 'mic-outline'}
        tone={muted ? 'danger' : 'white'}
        label={t('room.camera.mute')}
        onPress={() =>
          stream.setMuted(!muted).then(() => setMuted(!muted), complain)
        }
      />
    </>
  );
};

export default CameraButtons;
