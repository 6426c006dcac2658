import { createContext, use } from 'react';

/** Holds everything that touches the device. The entry point supplies the value. */
export const AdaptersContext = createContext(null);

export const useAdapters = () => use(AdaptersContext);
