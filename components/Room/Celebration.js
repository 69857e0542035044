import {useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import {useSelector} from 'react-redux';
import {useTheme} from 'styled-components/native';
import {Cover} from '../../assets/css/Room/LiveRoom.styles';
import {selectOpenId, selectWonId} from '../../store/room/selectors';
import Direction from '../Kit/Direction';
import useChange from './useChange';

const PIECES = 60;

/** Confetti for a lot that the user is seen to win, unless they asked for less motion. */
const Celebration = () => {
  const {colors, width} = useTheme();
  const openId = useSelector(selectOpenId);
  const wonId = useSelector(selectWonId);
  const [falling, setFalling] = useState(false);
  const palette = useMemo(
    () => [colors.star, colors.accent, ...Object.values(colors.tabs)],
    [colors],
  );

  useChange(openId, async (id, closedId) => {
    if (wonId && wonId === closedId) {
      setFalling(!(await AccessibilityInfo.isReduceMotionEnabled()));
    }
  });

  return (
    falling && (
      <Cover as={Direction} ltr aria-hidden>
        <ConfettiCannon
          fadeOut
          count={PIECES}
          colors={palette}
          origin={{x: width / 2, y: 0}}
          fallSpeed={2200}
          onAnimationEnd={() => setFalling(false)}
        />
      </Cover>
    )
  );
};

export default Celebration;
