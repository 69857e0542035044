import {createContext} from 'react';

export const ReportContext = createContext(null);
