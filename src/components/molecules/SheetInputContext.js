import { createContext } from 'react';

/** Holds `setHasInput(boolean)`, with which a form tells its Sheet that it contains typed text. */
export const SheetInputContext = createContext(null);
