import {useSelector} from 'react-redux';

/** Reads one value of the room, so that a component redraws only when that value changes. */
const useRoom = select => useSelector(({room}) => select(room));

export default useRoom;
