import { createContext } from 'react';

/** The horizontal padding of list rows. Grouped lists set it so that a row's highlight fills them. */
export const RowInsetContext = createContext(0);
