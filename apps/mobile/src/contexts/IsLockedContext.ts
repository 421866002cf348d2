import { createContext } from 'react';

/** Whether the lock screen currently covers the app. */
export const IsLockedContext = createContext(false);
