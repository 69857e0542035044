import {useNavigation} from '@react-navigation/native';
import LotRow from '../Lots/LotRow';

const FoundLot = ({item}) => {
  const navigation = useNavigation();
  return (
    <LotRow
      item={item}
      caption={item.showTitle}
      currency={item.currency}
      onPress={() =>
        navigation.navigate('ShowDetail', {
          showId: item.showId,
          itemId: item.id,
        })
      }
    />
  );
};

export default FoundLot;
