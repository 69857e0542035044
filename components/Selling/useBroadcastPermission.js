import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import useOfferSettings from '../../hooks/useOfferSettings';

/**
 * Gives `mayBroadcast()`, which asks for the camera and the microphone. When it
 * answers false, the seller has been told why and offered the phone's Settings.
 */
const useBroadcastPermission = () => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const offerSettings = useOfferSettings();

  return async () => {
    const missing = [];
    // In turn, because a phone shows one permission prompt at a time.
    for (const name of ['camera', 'microphone']) {
      if ((await permissions.request(name)) !== 'granted') {
        missing.push(name);
      }
    }
    if (missing.length === 0) {
      return true;
    }
    await offerSettings(missing[0], {
      title: t('selling.broadcast.title'),
      message: t(
        `selling.broadcast.${missing.length > 1 ? 'both' : missing[0]}`,
      ),
    });
    return false;
  };
};

export default useBroadcastPermission;
