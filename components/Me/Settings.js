import {useTranslation} from 'react-i18next';
import useMe from '../../hooks/useMe';
import useOpenPage from '../../hooks/useOpenPage';
import Row from '../Kit/Row';
import Screen from '../Kit/Screen';
import AccountSettings from './AccountSettings';
import AlertSettings from './AlertSettings';
import DisplaySettings from './DisplaySettings';
import RowGroup from './RowGroup';

const PAGE_ICONS = {
  terms: 'document-text-outline',
  privacy: 'lock-closed-outline',
};

const Settings = ({navigation}) => {
  const {t} = useTranslation();
  const {isSeller} = useMe();
  const openPage = useOpenPage();

  return (
    <Screen scroll title={t('me.rows.Settings.title')}>
      <DisplaySettings />
      <AlertSettings />
      <RowGroup title={t('me.privacy')}>
        <Row
          icon="ban-outline"
          tone="accent"
          title={t('me.blocked.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        {isSeller && (
          <Row
            icon="chatbox-ellipses-outline"
            tone="warning"
            title={t('me.muted.title')}
            onPress={() => navigation.navigate('MutedWords')}
          />
        )}
        {Object.entries(PAGE_ICONS).map(([page, icon]) => (
          <Row
            key={page}
            role="link"
            icon={icon}
            tone="brand"
            title={t(`shell.pages.${page}`)}
            onPress={() => openPage(page)}
          />
        ))}
      </RowGroup>
      <AccountSettings />
    </Screen>
  );
};

export default Settings;
