import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, Easing} from 'react-native';

/** A style that slides a view into place from `offset` points away. */
const useEntrance = offset => {
  const [translateY] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    let mounted = true;
    slide.start();
    AccessibilityInfo.isReduceMotionEnabled().then(
      reduced => reduced && mounted && translateY.setValue(0),
    );
    return () => {
      mounted = false;
      slide.stop();
    };
  }, [translateY]);

  return {transform: [{translateY}]};
};

export default useEntrance;
