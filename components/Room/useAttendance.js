import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import useMe from '../../hooks/useMe';
import {attend, leaveRoom} from '../../store/room/attend';
import {focusChanged, roomEntered} from '../../store/room/slice';
import useRoom from './useRoom';

/**
 * The app is in one room at a time: the last to have had the focus. It stays
 * there under other screens, so a host who edits a lot is not seen to leave.
 */
const useAttendance = showId => {
  const dispatch = useDispatch();
  const {keepAwake} = useServices();
  const userId = useMe().id;
  const focused = useIsFocused();
  const present = useRoom(room => room.showId === showId);

  useFocusEffect(
    useCallback(() => {
      if (!present) {
        dispatch(roomEntered({showId, userId}));
      }
    }, [dispatch, present, showId, userId]),
  );
  useEffect(() => {
    if (present) {
      dispatch(focusChanged(focused));
    }
  }, [dispatch, focused, present]);
  useEffect(() => () => dispatch(leaveRoom(showId)), [dispatch, showId]);

  useEffect(() => {
    if (present) {
      const leave = dispatch(attend(showId));
      const release = keepAwake.hold();
      return () => {
        leave();
        release();
      };
    }
  }, [dispatch, keepAwake, present, showId]);

  return present;
};

export default useAttendance;
