import { useMemo, useSyncExternalStore } from 'react';

import { useSession } from '../contexts/SessionContext';

/**
 * Subscribes to `sources`; a falsy one is skipped. Each of `states` is
 * `{ data, hasMore, isLoading, isLive, isDenied, error }`: `isLoading` until the cache or the server
 * has answered, and `isLive` while the server confirms `data`.
 */
export function useLiveDataList(sources) {
  const { liveStore } = useSession();
  const sourcesKey = JSON.stringify(sources);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- sourcesKey identifies sources by value.
  const selection = useMemo(() => liveStore.select(sources), [liveStore, sourcesKey]);
  const states = useSyncExternalStore(selection.subscribe, selection.getStates);
  return { states, retry: selection.retry, loadMore: selection.loadMore };
}

/** Returns the state of one source, with `retry` and, for a query, `loadMore`. */
export function useLiveData(source) {
  const { states, retry, loadMore } = useLiveDataList([source]);
  return useMemo(
    () => ({ ...states[0], retry, loadMore: () => loadMore(0) }),
    [states, retry, loadMore],
  );
}

/** Returns the existing documents of `sources`, in order, as `data`. */
export function useLiveDocuments(sources) {
  const { states, retry } = useLiveDataList(sources);
  return useMemo(
    () => ({
      data: states.map(({ data }) => data).filter(Boolean),
      isLoading: states.some(({ isLoading }) => isLoading),
      error: states.find(({ error }) => error)?.error,
      retry,
    }),
    [states, retry],
  );
}
