import { createContext, use } from 'react';

export const ViewerContext = createContext(null);

/** Returns `{ userId, profile, homeCity, friendIds, blockedUserIds, isLoading }`. */
export const useViewer = () => use(ViewerContext);
