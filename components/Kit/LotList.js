import {memo, useCallback, useState} from 'react';
import {FlatList} from 'react-native';
import {useTheme} from 'styled-components/native';
import {
  ListHead,
  listContent,
  lotSpacing,
} from '../../assets/css/Kit/States.styles';
import useMe from '../../hooks/useMe';
import {canPlanBids} from '../../utils/lots';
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
  const theme = useTheme();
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
      <FlatList
        data={items}
        renderItem={renderItem}
        initialNumToRender={8}
        // Small batches, a frame apart, fill as fast as large ones and never hold up a tap.
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        windowSize={7}
        contentContainerStyle={listContent(theme, 0)}
        ListHeaderComponent={header ? <ListHead>{header}</ListHead> : null}
        keyboardShouldPersistTaps="handled"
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
