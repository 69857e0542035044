import {createContext} from 'react';

// Apart, so that a toast redraws the toast and not everything that can raise one.
export const NoticeActions = createContext(null);
export const NoticeState = createContext(null);
