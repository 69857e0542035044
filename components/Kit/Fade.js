import {View} from 'react-native';
import {useTheme} from 'styled-components/native';

/** A block of flat colour that fades out beyond its edges. */
const Fade = ({tone, style}) => {
  const backgroundColor = useTheme().tone(tone);
  const boxShadow = `0 0 36px 36px ${backgroundColor}`;
  return (
    <View pointerEvents="none" style={[style, {backgroundColor, boxShadow}]} />
  );
};

export default Fade;
