import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ThemeStage from '../../context/ThemeStage';
import useMe from '../../hooks/useMe';
import {useShowQuery} from '../../store/api/shows';
import {selectLiveShow} from '../../store/room/selectors';
import ErrorState from '../Kit/ErrorState';
import Screen from '../Kit/Screen';
import SkeletonList from '../Kit/SkeletonList';
import HostRoom from './Host/HostRoom';
import OffAir from './OffAir';
import useAttendance from './useAttendance';
import ViewerRoom from './Viewer/ViewerRoom';

const Room = ({fetched}) => {
  const show = useSelector(state => selectLiveShow(state, fetched));
  const hosting = useMe().id === show.sellerId;
  if (show.status !== 'live') {
    return <OffAir show={show} hosting={hosting} />;
  }
  return hosting ? <HostRoom show={show} /> : <ViewerRoom show={show} />;
};

const LiveRoom = ({route}) => {
  const {showId} = route.params;
  const {t} = useTranslation();
  const present = useAttendance(showId);
  const {data, error, refetch} = useShowQuery(showId, {
    refetchOnMountOrArgChange: true,
  });

  return (
    <ThemeStage>
      {data && present ? (
        <Room fetched={data} />
      ) : (
        <Screen title={t('room.title')}>
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <SkeletonList shape="detail" />
          )}
        </Screen>
      )}
    </ThemeStage>
  );
};

export default LiveRoom;
