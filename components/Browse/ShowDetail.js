import {useTranslation} from 'react-i18next';
import useLobby from '../../hooks/useLobby';
import useMe from '../../hooks/useMe';
import useReport from '../../hooks/useReport';
import useShareAction from '../../hooks/useShareAction';
import {useShowQuery} from '../../store/api/shows';
import QueryState from '../Kit/QueryState';
import Screen from '../Kit/Screen';
import ShowAction from './ShowAction';
import ShowCatalogue from './ShowCatalogue';

const ShowDetail = ({route}) => {
  const {t} = useTranslation();
  const {showId, itemId} = route.params;
  const me = useMe();
  const report = useReport();
  const query = useShowQuery(showId, {refetchOnMountOrArgChange: true});
  const show =
    query.error?.code === 'not_found' ? undefined : query.currentData;
  const own = show?.sellerId === me.id;
  const shareAction = useShareAction(show);
  useLobby(show?.status === 'live' ? showId : undefined);

  return (
    <Screen
      title={t('browse.show.title')}
      actions={[
        shareAction,
        show &&
          !own && {
            icon: 'flag-outline',
            label: t('browse.show.report'),
            onPress: () => report({targetType: 'show', targetId: showId}),
          },
      ]}
      footer={show && <ShowAction key={showId} show={show} own={own} />}>
      <QueryState query={query}>
        {loaded => (
          <ShowCatalogue
            key={`${showId}/${itemId}`}
            show={loaded}
            openId={itemId}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default ShowDetail;
