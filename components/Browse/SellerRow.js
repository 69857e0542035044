import Card from '../Kit/Card';
import SellerLine from './SellerLine';

const SellerRow = ({seller}) => (
  <Card>
    <SellerLine short seller={seller} following={seller.following} />
  </Card>
);

export default SellerRow;
