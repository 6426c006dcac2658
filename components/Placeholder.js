import { useIsOffline } from '../contexts/ConnectivityContext';
import { getErrorText } from '../utils/errorText';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/**
 * Stands in for content that has no rows: the error, the offline state or a skeleton according to
 * `state` (`{ isLoading, error, retry }`), else the `empty` state.
 */
export function Placeholder({ state, skeletonShape, isCompact, empty }) {
  const isOffline = useIsOffline();

  if (state.error) {
    return (
      <EmptyState
        icon="alert"
        title="That didn’t load"
        message={getErrorText(state.error)}
        action={{ label: 'Retry', onPress: state.retry }}
        isCompact={isCompact}
      />
    );
  }
  if (state.isLoading && isOffline) {
    return (
      <EmptyState
        icon="cloud-offline"
        title="Not saved on this phone yet"
        message="It loads by itself as soon as you’re back online."
        isCompact={isCompact}
      />
    );
  }
  if (state.isLoading) return <Skeleton shape={skeletonShape} count={isCompact ? 1 : undefined} />;
  return <EmptyState isCompact={isCompact} {...empty} />;
}
