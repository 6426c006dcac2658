import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../constants/layout';
import { useIsOffline } from '../contexts/ConnectivityContext';
import { useDelayedFlag } from '../hooks/useDelayedFlag';
import { Notice } from './Notice';

const SLOW_CONNECTION_DELAY_MS = 4000;

/** `isAwaitingServer` is true while the screen's data is loading or comes from the cache. */
export function ConnectionBanner({
  isAwaitingServer = false,
  offlineText = 'You’re offline. Changes need a connection.',
  isInline = false,
}) {
  const isOffline = useIsOffline();
  const isSlow = useDelayedFlag(isAwaitingServer && !isOffline, SLOW_CONNECTION_DELAY_MS);
  if (!isOffline && !isSlow) return null;
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-offline-outline' : 'hourglass-outline'}
      text={isOffline ? offlineText : 'Slow connection. This may be out of date.'}
      style={!isInline && styles.fullWidth}
    />
  );
}

const styles = StyleSheet.create({
  fullWidth: { borderRadius: 0, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
