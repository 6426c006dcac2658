import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';

import { reconnectFirestore } from '../services/connection';
import { useAdapters } from './AdaptersContext';

const ConnectivityContext = createContext(false);

export const useIsOffline = () => use(ConnectivityContext);

export function ConnectivityProvider({ children }) {
  const { connectivity, firebase } = useAdapters();
  const [isOffline, setIsOffline] = useState(false);

  useEffect(() => {
    let wasConnected = true;
    return connectivity.subscribe((isConnected) => {
      if (isConnected && !wasConnected) reconnectFirestore(firebase.db);
      wasConnected = isConnected;
      onlineManager.setOnline(isConnected);
      setIsOffline(!isConnected);
    });
  }, [connectivity, firebase]);

  return <ConnectivityContext value={isOffline}>{children}</ConnectivityContext>;
}
