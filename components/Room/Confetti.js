import {useEffect, useState} from 'react';
import {Animated, Easing, useWindowDimensions} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Cover, Scrap} from '../../assets/css/Room/LiveRoom.styles';

const SCRAPS = 48;
const FALL_MS = 2600;

const between = (low, high) => low + Math.random() * (high - low);

const Confetti = ({onEnd}) => {
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  const [progress] = useState(() => new Animated.Value(0));

  const [scraps] = useState(() => {
    const palette = [colors.star, colors.accent, ...Object.values(colors.tabs)];
    const over = (...outputRange) =>
      progress.interpolate({inputRange: [0, 1], outputRange});
    return Array.from({length: SCRAPS}, (_, index) => ({
      start: `${between(0, 100)}%`,
      backgroundColor: palette[index % palette.length],
      transform: [
        {
          translateY: over(
            between(-0.6, 0) * height,
            between(1.1, 1.7) * height,
          ),
        },
        {translateX: over(0, between(-60, 60))},
        {rotate: over('0deg', `${between(-900, 900)}deg`)},
      ],
    }));
  });

  useEffect(() => {
    const fall = Animated.timing(progress, {
      toValue: 1,
      duration: FALL_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    fall.start(({finished}) => finished && onEnd());
    return fall.stop;
  }, [onEnd, progress]);

  return (
    <Cover aria-hidden>
      {scraps.map((style, index) => (
        <Scrap key={index} style={style} />
      ))}
    </Cover>
  );
};

export default Confetti;
