import {useContext} from 'react';
import {NoticeActions} from '../context/NoticeContext';

const useToast = () => useContext(NoticeActions).toaster;

export default useToast;
