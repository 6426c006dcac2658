import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { EmptyState } from '../components/EmptyState';
import { StandaloneScreen } from '../components/StandaloneScreen';
import { useAdapters } from '../contexts/AdaptersContext';
import { useIsOffline } from '../contexts/ConnectivityContext';
import { removeCachedData } from '../services/localStore';

/** The error boundary's fallback. */
export function ErrorScreen({ resetErrorBoundary }) {
  const { storage } = useAdapters();
  const isOffline = useIsOffline();

  useEffect(() => {
    hideAsync();
  }, []);

  async function restartApp() {
    // A cached document may be the cause. Offline, the cache is all that the app can show.
    if (!isOffline) await removeCachedData(storage);
    resetErrorBoundary();
  }

  return (
    <StandaloneScreen>
      <EmptyState
        icon="alert"
        title="Kiezrun tripped"
        message="Something went wrong. Your draft and unsent messages are safe."
        action={{ label: 'Restart', onPress: restartApp }}
      />
    </StandaloneScreen>
  );
}
