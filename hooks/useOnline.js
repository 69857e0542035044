import {useSelector} from 'react-redux';
import {selectOnline} from '../store/connection';

const useOnline = () => useSelector(selectOnline);

export default useOnline;
