import {Platform, Text as NativeText} from 'react-native';
import {useTheme} from 'styled-components/native';
import {directionOf} from '../../utils/script';

const SIDES = {start: 'left', center: 'center', end: 'right'};
const MIRRORED = {start: 'right', center: 'center', end: 'left'};
// Phones swap left and right by themselves in a mirrored layout.
const RTL_SIDES = Platform.select({native: SIDES, default: MIRRORED});

// The dots of a final ي hang below the line, and without them it is another
// letter. This gives them room to be drawn, and moves nothing.
const overhang = ({fontSize}) => {
  const room = Math.round(fontSize / 5);
  return {paddingBottom: room, marginBottom: -room};
};

const Text = ({
  variant = 'body',
  weight,
  tone = 'text',
  align = 'start',
  ltr,
  maxScale,
  style,
  ...props
}) => {
  const theme = useTheme();
  const direction = ltr ? 'ltr' : directionOf(props.children, theme.direction);
  const type = theme.type(variant, maxScale);
  return (
    <NativeText
      dir={direction}
      // The theme has already applied the reader's text size.
      allowFontScaling={false}
      style={[
        type,
        overhang(type),
        weight && {fontFamily: theme.fonts[weight]},
        {
          color: theme.tone(tone),
          textAlign: (theme.isRtl ? RTL_SIDES : SIDES)[align],
          writingDirection: direction,
        },
        style,
      ]}
      {...props}
    />
  );
};

export default Text;
