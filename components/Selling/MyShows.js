import {useTranslation} from 'react-i18next';
import {GroupTitle} from '../../assets/css/MyShows.styles';
import {useMyShowsInfiniteQuery} from '../../store/api/selling';
import {rowsOf} from '../../utils/pages';
import PagedList from '../Kit/PagedList';
import Screen from '../Kit/Screen';
import MyShowCard from './MyShowCard';

const MyShows = ({navigation}) => {
  const {t} = useTranslation();
  const query = useMyShowsInfiniteQuery();
  const shows = rowsOf(query.currentData);
  const create = label => ({
    icon: 'add',
    label,
    onPress: () => navigation.navigate('ShowEditor'),
  });

  return (
    <Screen
      title={t('selling.myShows.title')}
      actions={[{...create(t('selling.myShows.create')), size: 28}]}>
      <PagedList
        query={query}
        empty={{
          icon: 'storefront-outline',
          title: t('selling.myShows.none'),
          message: t('selling.myShows.noneHint'),
          action: create(t('selling.myShows.createFirst')),
        }}
        renderItem={({item: show, index}) => (
          <>
            {show.status !== shows[index - 1]?.status && (
              <GroupTitle
                title={t(`selling.myShows.groups.${show.status}`)}
                $first={index === 0}
              />
            )}
            <MyShowCard show={show} />
          </>
        )}
      />
    </Screen>
  );
};

export default MyShows;
