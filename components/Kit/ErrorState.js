import {useTranslation} from 'react-i18next';
import useRefusalText from '../../hooks/useRefusalText';
import EmptyState from './EmptyState';

const ErrorState = ({error, onRetry}) => {
  const {t} = useTranslation();
  const refusalText = useRefusalText();
  return (
    <EmptyState
      role="alert"
      icon={
        error.code === 'network'
          ? 'cloud-offline-outline'
          : 'alert-circle-outline'
      }
      tone="warning"
      title={t('kit.loadFailed')}
      message={refusalText(error)}
      action={
        onRetry && {
          label: t('kit.retry'),
          icon: 'refresh',
          onPress: () => onRetry(),
        }
      }
    />
  );
};

export default ErrorState;
