import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CATEGORY_LOOKS} from '../../constants/categories';
import useLobby from '../../hooks/useLobby';
import {useFeedInfiniteQuery} from '../../store/api/browse';
import Segments from '../Kit/Segments';
import CategoryShelf from './CategoryShelf';
import ShowGrid from './ShowGrid';

const TABS = ['live', 'upcoming', 'following'];
const ICONS = {
  live: 'radio-outline',
  upcoming: 'calendar-outline',
  following: 'people-outline',
};

const ShowFeed = ({category, firstTab = 'live'}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState(firstTab);
  const query = useFeedInfiniteQuery({tab, category});
  const look = CATEGORY_LOOKS[category];
  useLobby();

  const nextSteps = {
    live: () => setTab('upcoming'),
    upcoming: () => navigation.navigate('ShowEditor', {}),
    following: () => navigation.navigate('Search'),
  };

  return (
    <>
      <Segments
        options={TABS.map(value => ({
          value,
          label: t(`browse.feed.${value}.tab`),
        }))}
        value={tab}
        onChange={setTab}
      />
      <ShowGrid
        key={tab}
        query={query}
        header={!category && <CategoryShelf tab={tab} />}
        empty={{
          icon: look?.icon ?? ICONS[tab],
          tone: look?.color,
          title: t('browse.noShows'),
          message: t(`browse.feed.${tab}.empty`),
          action: {
            label: t(`browse.feed.${tab}.next`),
            onPress: nextSteps[tab],
          },
        }}
      />
    </>
  );
};

export default ShowFeed;
