import {useSelector} from 'react-redux';
import {selectMe} from '../store/session';

const useMe = () => useSelector(selectMe);

export default useMe;
