import {Platform, Text as NativeText} from 'react-native';
import {useTheme} from 'styled-components/native';
import {directionOf} from '../../utils/script';

const SIDES = {start: 'left', center: 'center', end: 'right'};
const MIRRORED = {start: 'right', center: 'center', end: 'left'};
// Phones swap left and right by themselves in a mirrored layout.
const RTL_SIDES = Platform.select({native: SIDES, default: MIRRORED});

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
  return (
    <NativeText
      dir={direction}
      // The theme has already applied the reader's text size.
      allowFontScaling={false}
      style={[
        theme.type(variant, maxScale),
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
