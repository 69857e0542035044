import {useTranslation} from 'react-i18next';
import {useFollowedSellersInfiniteQuery} from '../../store/api/browse';
import PagedList from '../Kit/PagedList';
import Screen from '../Kit/Screen';
import SellerRow from './SellerRow';

const Following = ({navigation}) => {
  const {t} = useTranslation();
  const query = useFollowedSellersInfiniteQuery();
  return (
    <Screen title={t('browse.following.title')}>
      <PagedList
        query={query}
        renderItem={({item}) => <SellerRow seller={item} />}
        empty={{
          icon: 'people-outline',
          title: t('browse.following.empty'),
          message: t('browse.following.hint'),
          action: {
            label: t('browse.feed.following.next'),
            onPress: () => navigation.navigate('Search'),
          },
        }}
      />
    </Screen>
  );
};

export default Following;
