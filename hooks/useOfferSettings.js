import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import useConfirm from './useConfirm';

/** Returns `(permission, {title, message})`, which offers the page of the phone's Settings that grants it. */
const useOfferSettings = () => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const confirm = useConfirm();

  return async (permission, wording) => {
    const agreed = await confirm({
      ...wording,
      confirmLabel: t('kit.openSettings'),
      cancelLabel: t('kit.notNow'),
    });
    if (agreed) {
      permissions.openSettings(permission);
    }
  };
};

export default useOfferSettings;
