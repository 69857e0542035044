import {FlashList} from '@shopify/flash-list';
import {useTheme} from 'styled-components/native';
import {listContent} from '../../assets/css/Kit/States.styles';

const idOf = ({id}) => id;
// Otherwise the list follows its top row when that row is moved or filtered.
const STAY_PUT = {disabled: true};

/**
 * The list for hundreds of rows. A row that scrolls away is handed the next
 * item, so whatever state it holds must not outlast its item.
 */
const RecycledList = props => (
  <FlashList
    keyExtractor={idOf}
    // Every third frame is often enough to look for rows, with this much drawn ahead.
    scrollEventThrottle={48}
    drawDistance={500}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={STAY_PUT}
    contentContainerStyle={listContent(useTheme(), 0)}
    {...props}
  />
);

export default RecycledList;
