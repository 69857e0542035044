import {useCallback, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSelector} from 'react-redux';
import {selectOpenId, selectWonId} from '../../store/room/selectors';
import Confetti from './Confetti';
import useChange from './useChange';

/** Confetti for a lot that the user is seen to win, unless they asked for less motion. */
const Celebration = () => {
  const openId = useSelector(selectOpenId);
  const wonId = useSelector(selectWonId);
  const [falling, setFalling] = useState(false);
  const end = useCallback(() => setFalling(false), []);

  useChange(openId, async (id, closedId) => {
    if (wonId && wonId === closedId) {
      setFalling(!(await AccessibilityInfo.isReduceMotionEnabled()));
    }
  });

  return falling && <Confetti onEnd={end} />;
};

export default Celebration;
