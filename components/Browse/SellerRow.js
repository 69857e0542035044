import {RowMain} from '../../assets/css/Browse.styles';
import Card from '../Kit/Card';
import FollowButton from '../Kit/FollowButton';
import Stack from '../Kit/Stack';
import SellerLink from './SellerLink';

const SellerRow = ({seller}) => (
  <Card flush>
    <Stack row wrap gap={2} pad={3} justify="flex-end">
      <RowMain>
        <SellerLink seller={seller} />
      </RowMain>
      <FollowButton small seller={seller} following={seller.following} />
    </Stack>
  </Card>
);

export default SellerRow;
