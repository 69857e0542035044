import {ListGap} from '../../../assets/css/Kit/States.styles';
import useFormat from '../../../hooks/useFormat';
import RecycledList from '../../Kit/RecycledList';
import Sheet from '../../Kit/Sheet';
import SaleLine from './SaleLine';

/** All that a buyer won, when that is more than their card lists. */
const BuyerLots = ({show, row: {buyer, items}, onClose}) => {
  const format = useFormat();
  return (
    <Sheet
      visible
      tall
      scroll={false}
      title={format.name(buyer)}
      onClose={onClose}>
      <RecycledList
        data={items}
        renderItem={({item}) => (
          <SaleLine item={item} currency={show.currency} />
        )}
        ItemSeparatorComponent={ListGap}
      />
    </Sheet>
  );
};

export default BuyerLots;
