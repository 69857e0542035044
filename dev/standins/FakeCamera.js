import {Image, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import useServerAddress from '../../hooks/useServerAddress';

/** Looks like a camera held on the lot: its first photo, over a blur of itself. */
const FakeCamera = ({show}) => {
  const addressOf = useServerAddress();
  const lotPhoto = useSelector(({room}) => room.details?.photoUrls[0]);
  const source = {uri: addressOf(lotPhoto ?? show.posterUrl)};
  return (
    <View style={StyleSheet.absoluteFill}>
      <Image
        source={source}
        blurRadius={60}
        style={[StyleSheet.absoluteFill, styles.room]}
      />
      <Image source={source} style={styles.lot} />
    </View>
  );
};

const styles = StyleSheet.create({
  room: {opacity: 0.5},
  lot: {top: '12%', width: '100%', height: '58%'},
});

export default FakeCamera;
