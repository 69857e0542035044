import {useTranslation} from 'react-i18next';
import useOnline from '../../hooks/useOnline';
import Banner from './Banner';

const OfflineBanner = props => {
  const {t} = useTranslation();
  return useOnline() ? null : (
    <Banner icon="cloud-offline" message={t('kit.offline')} {...props} />
  );
};

export default OfflineBanner;
