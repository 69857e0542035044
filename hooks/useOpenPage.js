import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import useToast from './useToast';

/** Opens one of the server's public pages, such as the terms, in the browser. */
const useOpenPage = () => {
  const {t, i18n} = useTranslation();
  const {serverUrl, links} = useServices();
  const toast = useToast();

  return async page => {
    if (!(await links.open(`${serverUrl}/${page}?lang=${i18n.language}`))) {
      toast.error(t('shell.pages.failed'));
    }
  };
};

export default useOpenPage;
