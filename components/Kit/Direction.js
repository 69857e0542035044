import {StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';

// I18nManager only turns the layout at the next launch. This turns it at once,
// or holds a part such as a phone number left to right.
const Direction = ({ltr, fill, style, ...props}) => {
  const theme = useTheme();
  const direction = ltr ? 'ltr' : theme.direction;
  return (
    <View
      dir={direction}
      style={[fill && StyleSheet.absoluteFill, style, {direction}]}
      {...props}
    />
  );
};

export default Direction;
