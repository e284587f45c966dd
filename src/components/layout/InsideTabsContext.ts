import { createContext } from 'react';

/** True above the tab bar, which takes the bottom safe-area inset itself. */
export const InsideTabsContext = createContext(false);
