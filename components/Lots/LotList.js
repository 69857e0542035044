import {memo, useCallback, useState} from 'react';
import {useTheme} from 'styled-components/native';
import {ListHead, lotSpacing} from '../../assets/css/Kit/States.styles';
import useMe from '../../hooks/useMe';
import {canPlanBids} from '../../utils/lots';
import RecycledList from '../Kit/RecycledList';
import CallStar from './CallStar';
import LotRow from './LotRow';
import LotSheet from './LotSheet';

const Entry = memo(({item, planning, onOpen, ...row}) => (
  <LotRow
    item={item}
    style={lotSpacing(useTheme())}
    trailing={planning && item.status === 'pending' && <CallStar item={item} />}
    onPress={() => onOpen(item.id)}
    {...row}
  />
));

/** A show's lots for a buyer. `items` narrows the list; `openId` starts on one lot's sheet. */
const LotList = ({
  show,
  items = show.items,
  openId = null,
  header,
  ...props
}) => {
  const planning = canPlanBids(show, useMe());
  const [shownId, setShownId] = useState(openId);
  const shown = show.items.find(({id}) => id === shownId);

  const renderItem = useCallback(
    ({item}) => (
      <Entry
        item={item}
        currency={show.currency}
        planning={planning}
        onOpen={setShownId}
      />
    ),
    [show.currency, planning],
  );

  return (
    <>
      <RecycledList
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={header ? <ListHead>{header}</ListHead> : null}
        {...props}
      />
      {shown && (
        <LotSheet
          show={show}
          item={shown}
          planning={planning}
          onClose={() => setShownId(null)}
        />
      )}
    </>
  );
};

export default LotList;
