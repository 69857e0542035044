import {createRoot} from 'react-dom/client';
import Desk from './Desk';
import './page.css';

createRoot(document.getElementById('page')).render(<Desk />);
