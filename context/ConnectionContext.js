import {createContext, useContext} from 'react';

export const ConnectionContext = createContext(null);

export const useConnection = () => useContext(ConnectionContext);
