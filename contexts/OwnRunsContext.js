import { createContext, use } from 'react';

export const OwnRunsContext = createContext(null);

/**
 * The upcoming runs that the viewer hosts, joined, requested or is invited to. `data` holds
 * `{ run, participation, meetingPoint }`, sorted by start.
 */
export const useOwnRuns = () => use(OwnRunsContext);
