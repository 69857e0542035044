import {StyleSheet, View} from 'react-native';
import Icon from './Icon';

// Gold alone is too faint on a light card, so a lit star also has an edge.
const Star = ({fill, size}) => (
  <View>
    <Icon
      name={fill >= 0.25 && fill < 0.75 ? 'star-half' : 'star'}
      size={size}
      tone={fill >= 0.25 ? 'star' : 'transparent'}
    />
    <Icon
      name="star-outline"
      size={size}
      tone={fill >= 0.25 ? 'starEdge' : 'placeholder'}
      style={StyleSheet.absoluteFill}
    />
  </View>
);

export default Star;
