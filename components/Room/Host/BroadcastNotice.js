import {useTranslation} from 'react-i18next';
import {useServices} from '../../../context/ServicesContext';
import Banner from '../../Kit/Banner';
import StreamSignal from '../StreamSignal';
import useRoom from '../useRoom';

/** Tells the host why buyers cannot see or hear them. */
const BroadcastNotice = ({allowed, video}) => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const begun = useRoom(room => Boolean(room.lot));

  if (allowed === false) {
    return (
      <Banner
        icon="videocam-off"
        message={t('room.camera.refused')}
        action={{
          label: t('kit.openSettings'),
          onPress: () => permissions.openSettings(),
        }}
      />
    );
  }
  if (video.state === 'unavailable' && !begun) {
    return (
      <Banner tone="brand" icon="images" message={t('room.host.noVideo')} />
    );
  }
  return video.brokenAt && <StreamSignal since={video.brokenAt} />;
};

export default BroadcastNotice;
