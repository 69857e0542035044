import {useEffect, useRef, useState} from 'react';
import {Animated, StyleSheet, useWindowDimensions} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {Lens} from '../../assets/css/Kit/Photo.styles';

const DOUBLE_TAP_SCALE = 2.5;
const LARGEST_SCALE = 5;
const WHOLE = {scale: 1, x: 0, y: 0};

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** Fills the screen and answers a pinch, a double tap and, once zoomed, a drag. */
const Zoomable = ({zoomed, onZoom, children}) => {
  const {width, height} = useWindowDimensions();
  const view = useRef(WHOLE);
  const [scale] = useState(() => new Animated.Value(1));
  const [shift] = useState(() => new Animated.ValueXY());

  useEffect(() => {
    if (!zoomed) {
      view.current = WHOLE;
      scale.setValue(1);
      shift.setValue(WHOLE);
    }
  }, [zoomed, scale, shift]);

  const moveTo = next => {
    const spare = (next.scale - 1) / 2;
    view.current = {
      scale: next.scale,
      x: clamp(next.x, -spare * width, spare * width),
      y: clamp(next.y, -spare * height, spare * height),
    };
    scale.setValue(next.scale);
    shift.setValue(view.current);
    onZoom(next.scale > 1);
  };

  // The spot under the fingers stays where it is.
  const zoomAt = (wanted, spotX, spotY) => {
    const next = clamp(wanted, 1, LARGEST_SCALE);
    const about = (spot, offset) =>
      spot - ((spot - offset) * next) / view.current.scale;
    moveTo({
      scale: next,
      x: about(spotX - width / 2, view.current.x),
      y: about(spotY - height / 2, view.current.y),
    });
  };

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({scaleChange, focalX, focalY}) =>
        zoomAt(view.current.scale * scaleChange, focalX, focalY),
    }),
    usePanGesture({
      enabled: zoomed,
      onUpdate: ({changeX, changeY}) =>
        moveTo({
          ...view.current,
          x: view.current.x + changeX,
          y: view.current.y + changeY,
        }),
    }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: ({x, y}) => zoomAt(zoomed ? 1 : DOUBLE_TAP_SCALE, x, y),
    }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction={zoomed ? 'none' : 'pan-x'}>
      <Lens collapsable={false}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {transform: [...shift.getTranslateTransform(), {scale}]},
          ]}>
          {children}
        </Animated.View>
      </Lens>
    </GestureDetector>
  );
};

export default Zoomable;
