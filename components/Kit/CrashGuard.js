import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Page} from '../../assets/css/Kit/Screen.styles';
import EmptyState from './EmptyState';

/** Offers Retry, inside `Frame`, in place of children that failed to draw. */
const CrashGuard = ({Frame = Page, children}) => {
  const {t} = useTranslation();
  const apology = ({resetErrorBoundary}) => (
    <Frame>
      <EmptyState
        role="alert"
        icon="alert-circle-outline"
        tone="warning"
        title={t('kit.crash.title')}
        message={t('kit.crash.message')}
        action={{
          label: t('kit.retry'),
          icon: 'refresh',
          onPress: () => resetErrorBoundary(),
        }}
      />
    </Frame>
  );
  return <ErrorBoundary fallbackRender={apology}>{children}</ErrorBoundary>;
};

export default CrashGuard;
