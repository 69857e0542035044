import {useTranslation} from 'react-i18next';
import {useOffersQuery, useWinsInfiniteQuery} from '../../store/api/wins';
import Banner from '../Kit/Banner';
import PagedList from '../Kit/PagedList';
import Screen from '../Kit/Screen';
import Stack from '../Kit/Stack';
import OfferCard from './OfferCard';
import WinCard from './WinCard';

const renderItem = ({item}) => <WinCard win={item} />;

const Won = ({navigation}) => {
  const {t} = useTranslation();
  const wins = useWinsInfiniteQuery();
  const offers = useOffersQuery();
  const refetch = () => Promise.all([wins.refetch(), offers.refetch()]);

  // When both fail, the list's own Retry serves for the two.
  const onlyOffersFailed = offers.isError && !wins.isError;
  const header = (onlyOffersFailed || offers.data?.length > 0) && (
    <Stack>
      {onlyOffersFailed && (
        <Banner
          message={t('wins.offer.loadFailed')}
          action={{label: t('kit.retry'), onPress: refetch}}
        />
      )}
      {offers.data?.map(offer => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
    </Stack>
  );

  return (
    <Screen title={t('wins.title')}>
      <PagedList
        query={{...wins, refetch}}
        header={header}
        renderItem={renderItem}
        empty={{
          icon: 'trophy-outline',
          title: t('wins.empty.title'),
          message: t('wins.empty.message'),
          action: {
            label: t('wins.empty.action'),
            onPress: () => navigation.navigate('Home'),
          },
        }}
      />
    </Screen>
  );
};

export default Won;
