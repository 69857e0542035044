import {useTranslation} from 'react-i18next';
import useLobby from '../../hooks/useLobby';
import {useReminderPagesInfiniteQuery} from '../../store/api/browse';
import AlertsBanner from '../Kit/AlertsBanner';
import PagedList from '../Kit/PagedList';
import Screen from '../Kit/Screen';
import ReminderRow from './ReminderRow';

const Reminders = ({navigation}) => {
  const {t} = useTranslation();
  const query = useReminderPagesInfiniteQuery();
  useLobby();

  return (
    <Screen title={t('browse.reminders.title')}>
      {query.data?.pages[0].rows.length > 0 && <AlertsBanner />}
      <PagedList
        query={query}
        renderItem={({item}) => <ReminderRow show={item} />}
        empty={{
          icon: 'notifications-outline',
          title: t('browse.reminders.empty'),
          message: t('browse.reminders.hint'),
          action: {
            label: t('browse.browseShows'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Home'}),
          },
        }}
      />
    </Screen>
  );
};

export default Reminders;
