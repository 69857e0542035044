import {useIsFocused} from '@react-navigation/native';
import {useContext, useReducer} from 'react';
import {NoticeState} from '../../../context/NoticeContext';
import useResting from '../../../hooks/useResting';
import useRoom from '../useRoom';

/**
 * The bid buttons rest whenever a tap could have been meant for something else: as they appear,
 * as a sheet or a screen leaves them, as the price leaps, and after a tap, whose answer can come
 * between the two halves of a double tap. Gives whether they rest, and the way to count a tap.
 */
const useStrayTapGuard = () => {
  const [taps, countTap] = useReducer(count => count + 1, 0);
  const {topLayer, question} = useContext(NoticeState);
  const focused = useIsFocused();
  const leaps = useRoom(room => room.leaps);
  const scene = [taps, leaps, focused, topLayer, Boolean(question)].join();
  return [useResting(scene, {atFirst: true}), countTap];
};

export default useStrayTapGuard;
