import {StyleSheet, View} from 'react-native';

// Lamps out of focus: place in percent, size in points, colour.
const LAMPS = [
  [50, 42, 190, '#B4530966'],
  [12, 20, 44, '#F59E0B77'],
  [84, 16, 30, '#FDE68A66'],
  [70, 30, 58, '#F59E0B55'],
  [26, 38, 22, '#FDE68A77'],
  [92, 52, 90, '#2563EB44'],
  [4, 62, 110, '#E91E6333'],
];

const lamp = ([left, top, size, colour]) => ({
  position: 'absolute',
  left: `${left}%`,
  top: `${top}%`,
  width: size,
  height: size,
  margin: -size / 2,
  borderRadius: size,
  backgroundColor: colour,
  boxShadow: `0 0 ${size / 2}px ${size / 2}px ${colour}`,
});

const FakeCamera = () => (
  <View style={[StyleSheet.absoluteFill, styles.studio]}>
    {LAMPS.map(place => (
      <View key={place} style={lamp(place)} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  studio: {backgroundColor: '#1C1410', overflow: 'hidden'},
});

export default FakeCamera;
