import {createContext, useContext} from 'react';

export const OverlayContext = createContext(null);

/** Returns `leave(next)`, which runs `next` once the sheet around it is out of the way. */
export const useLeaveOverlay = () => useContext(OverlayContext);
