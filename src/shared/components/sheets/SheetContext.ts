import { createContext } from 'react';

/** True inside a `Sheet`, where an input must report its focus to lift the sheet above the keyboard. */
export const IsInsideSheetContext = createContext(false);
