import Ionicons from '@react-native-vector-icons/ionicons/static';
import {useTheme} from 'styled-components/native';

const DIRECTIONAL =
  /back\b|forward|^send|^log-|^exit|^enter|undo|redo|^star-half/;
const MIRROR = {transform: [{scaleX: -1}]};

// A small icon grows with the text beside it, as far as its control has room.
const grown = (size, textScale) =>
  Math.max(size, Math.min(24, size * Math.min(textScale, 1.4)));

const Icon = ({name, size = 20, tone = 'text', style}) => {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={theme.size(grown(size, theme.textScale))}
      color={theme.tone(tone)}
      style={[theme.isRtl && DIRECTIONAL.test(name) && MIRROR, style]}
    />
  );
};

export default Icon;
