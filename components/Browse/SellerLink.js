import {useNavigation} from '@react-navigation/native';
import {Link} from '../../assets/css/Browse.styles';
import useFormat from '../../hooks/useFormat';
import Avatar from '../Kit/Avatar';
import Icon from '../Kit/Icon';
import Stack from '../Kit/Stack';
import Stars from '../Kit/Stars';
import Text from '../Kit/Text';

const SellerLink = ({seller, chevron}) => {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Link
      disabled={seller.deleted}
      onPress={() =>
        navigation.navigate('SellerProfile', {sellerId: seller.id})
      }>
      <Avatar person={seller} size={44} />
      <Stack grow gap={0}>
        <Text weight="semibold" numberOfLines={2}>
          {format.name(seller)}
        </Text>
        <Stars value={seller.ratingAvg} count={seller.ratingCount} size={13} />
      </Stack>
      {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Link>
  );
};

export default SellerLink;
