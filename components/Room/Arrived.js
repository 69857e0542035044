import Skeleton from '../Kit/Skeleton';
import useRoom from './useRoom';

/** Holds the dock's place until the server has said whether a lot is open. */
const Arrived = ({children}) => {
  const known = useRoom(
    room =>
      room.status !== null && !room.awaitsLot && room.lot?.status !== 'open',
  );
  return known ? (
    children
  ) : (
    <>
      <Skeleton height={60} />
      <Skeleton height={34} />
      <Skeleton height={56} />
    </>
  );
};

export default Arrived;
