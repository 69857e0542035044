import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import useServerAddress from './useServerAddress';
import useToast from './useToast';

/** The icon, label and handler that share a show. A draft has none. */
const useShareAction = show => {
  const {t} = useTranslation();
  const {links} = useServices();
  const addressOf = useServerAddress();
  const toast = useToast();

  const onPress = async () => {
    try {
      await links.share({
        message: t('kit.share.message', {title: show.title}),
        url: addressOf(show.shareUrl),
      });
    } catch {
      toast.error(t('kit.share.failed'));
    }
  };

  return show?.shareUrl
    ? {icon: 'share-social-outline', label: t('kit.share.label'), onPress}
    : null;
};

export default useShareAction;
