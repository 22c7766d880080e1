import { createContext, useContext } from 'react';

/** Inside `<Dense value>`, fields drop their icons and sections their titles, to fit one screen. */
export const Dense = createContext(false);

export const useIsDense = () => useContext(Dense);
