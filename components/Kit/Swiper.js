import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {Strip} from '../../assets/css/Kit/Photo.styles';

// Each platform reports a mirrored scroll offset in its own way, so the strip
// always runs left to right, and Arabic gets its pages in reverse.
const Swiper = ({count, index, locked, onChange, renderPage}) => {
  const {isRtl} = useTheme();
  const scroller = useRef(null);
  const offset = useRef(0);
  const [{width, height}, setLayout] = useState({width: 0, height: 0});
  const mirror = place => (isRtl ? count - 1 - place : place);
  const place = mirror(index);
  const align = () =>
    scroller.current.scrollTo({x: place * width, animated: false});

  useEffect(() => {
    if (width > 0 && Math.round(offset.current / width) !== place) {
      align();
    }
  });

  const follow = ({nativeEvent}) => {
    offset.current = nativeEvent.contentOffset.x;
    const reached = Math.round(offset.current / width);
    if (reached !== place && reached >= 0 && reached < count) {
      onChange(mirror(reached));
    }
  };

  return (
    <Strip ltr onLayout={event => setLayout(event.nativeEvent.layout)}>
      {width > 0 && (
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          scrollEnabled={!locked}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onContentSizeChange={align}
          onScroll={follow}>
          {Array.from({length: count}, (_, slot) => (
            <View
              key={mirror(slot)}
              aria-hidden={slot !== place}
              style={{width, height}}>
              {Math.abs(slot - place) <= 1 && renderPage(mirror(slot))}
            </View>
          ))}
        </ScrollView>
      )}
    </Strip>
  );
};

export default Swiper;
