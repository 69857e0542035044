import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ProfileTabs} from '../../assets/css/Browse.styles';
import useLobby from '../../hooks/useLobby';
import {
  useSellerRatingsInfiniteQuery,
  useSellerShowsInfiniteQuery,
} from '../../store/api/browse';
import PagedList from '../Kit/PagedList';
import RatingCard from './RatingCard';
import ShowGrid from './ShowGrid';

const Shows = ({sellerId, header}) => {
  const {t} = useTranslation();
  const query = useSellerShowsInfiniteQuery(sellerId);
  return (
    <ShowGrid
      query={query}
      header={header}
      empty={{
        icon: 'calendar-outline',
        title: t('browse.seller.noShows'),
        message: t('browse.seller.noShowsHint'),
      }}
    />
  );
};

const Ratings = ({sellerId, header}) => {
  const {t} = useTranslation();
  const query = useSellerRatingsInfiniteQuery(sellerId, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={({item}) => <RatingCard rating={item} />}
      empty={{
        icon: 'star-outline',
        title: t('kit.stars.none'),
        message: t('browse.seller.noRatingsHint'),
      }}
    />
  );
};

const LISTS = {shows: Shows, ratings: Ratings};

const SellerLists = ({sellerId, summary}) => {
  const {t} = useTranslation();
  const [tab, setTab] = useState('shows');
  const List = LISTS[tab];
  useLobby();

  return (
    <List
      sellerId={sellerId}
      header={
        <>
          {summary}
          <ProfileTabs
            options={Object.keys(LISTS).map(value => ({
              value,
              label: t(`browse.seller.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    />
  );
};

export default SellerLists;
