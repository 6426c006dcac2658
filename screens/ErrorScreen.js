import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { EmptyState } from '../components/EmptyState';
import { StandaloneScreen } from '../components/StandaloneScreen';

/** The error boundary's fallback. */
export function ErrorScreen({ resetErrorBoundary }) {
  useEffect(() => {
    hideAsync();
  }, []);

  return (
    <StandaloneScreen>
      <EmptyState
        icon="alert"
        title="Kiezrun tripped"
        message="Something went wrong. Your draft and unsent messages are safe."
        action={{ label: 'Restart', onPress: resetErrorBoundary }}
      />
    </StandaloneScreen>
  );
}
