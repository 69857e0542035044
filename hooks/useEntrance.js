import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, Easing} from 'react-native';

// A style that slides a view into place from `offset` points away.
const useEntrance = offset => {
  const [translateY] = useState(() => new Animated.Value(offset));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(reduced =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: reduced ? 0 : 200,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
  }, [translateY]);

  return {transform: [{translateY}]};
};

export default useEntrance;
