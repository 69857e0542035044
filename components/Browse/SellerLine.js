import {useNavigation} from '@react-navigation/native';
import {RowMain} from '../../assets/css/Browse.styles';
import {Link} from '../../assets/css/Kit/Controls.styles';
import useFormat from '../../hooks/useFormat';
import Avatar from '../Kit/Avatar';
import FollowButton from '../Kit/FollowButton';
import Stack from '../Kit/Stack';
import Stars from '../Kit/Stars';
import Text from '../Kit/Text';

const SellerLine = ({seller, following, short = false}) => {
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Stack row wrap gap={2}>
      <RowMain>
        <Link
          disabled={seller.deleted}
          onPress={() =>
            navigation.navigate('SellerProfile', {sellerId: seller.id})
          }>
          <Avatar person={seller} size={44} />
          <Stack grow gap={0}>
            <Text variant="label" weight="semibold" numberOfLines={2}>
              {format.name(seller)}
            </Text>
            <Stars
              value={seller.ratingAvg}
              count={seller.ratingCount}
              size={12}
            />
          </Stack>
        </Link>
      </RowMain>
      <FollowButton
        small
        short={short}
        variant="secondary"
        seller={seller}
        following={following}
      />
    </Stack>
  );
};

export default SellerLine;
