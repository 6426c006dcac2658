import isEqual from 'react-fast-compare';

import { isPermissionDenied } from './documents';

// A source describes one live document or query: `{ observe, cache, ...parameters }`. `observe` is
// an observer function, and `cache`, if given, is `{ key, read, write }` (see `createCache`).
// Sources with equal parameters share one Firestore listener.

const IDLE_STATE = {
  data: undefined,
  hasMore: false,
  isLoading: false,
  isLive: false,
  isDenied: false,
  error: null,
};

/** Stores a source's `{ data, hasMore }` under `key`. */
export function createCache(key) {
  return {
    key,
    read: (localStore) => localStore.read(key),
    write: (localStore, result) => localStore.write(key, result),
  };
}

export function createLiveStore(db, localStore) {
  const entries = new Map();
  const getEntryKey = (source) => JSON.stringify(source);

  function getCachedState(source) {
    const cachedResult = source.cache?.read(localStore);
    return { ...IDLE_STATE, ...cachedResult, isLoading: !cachedResult };
  }

  function startObserver(entry, source) {
    function setState(state) {
      if (isEqual(state, entry.state)) return;
      entry.state = state;
      entry.listeners.forEach((listener) => listener());
    }

    entry.observer?.unsubscribe();
    setState(getCachedState(source));
    entry.observer = source.observe(db, source, {
      onData(result) {
        source.cache?.write(localStore, result);
        setState({ ...IDLE_STATE, ...result, isLive: true });
      },
      onStale: () => setState({ ...entry.state, isLive: false }),
      onError(error) {
        if (isPermissionDenied(error)) {
          if (source.cache) localStore.remove(source.cache.key);
          setState({ ...IDLE_STATE, isDenied: true });
        } else {
          setState({ ...entry.state, isLoading: false, isLive: false, error });
        }
      },
    });
  }

  function subscribe(source, listener) {
    const entryKey = getEntryKey(source);
    const entry = entries.get(entryKey) ?? { listeners: new Set() };
    entries.set(entryKey, entry);
    if (!entry.observer || entry.state.isDenied) startObserver(entry, source);
    entry.listeners.add(listener);

    return async () => {
      entry.listeners.delete(listener);
      // A caller whose list of sources changed subscribes again in the same tick.
      await Promise.resolve();
      if (entry.listeners.size > 0 || entries.get(entryKey) !== entry) return;
      entries.delete(entryKey);
      entry.observer.unsubscribe();
    };
  }

  function getState(source) {
    if (!source) return IDLE_STATE;
    return entries.get(getEntryKey(source))?.state ?? getCachedState(source);
  }

  /** Returns an external store over `sources`, whose null entries are idle. */
  function select(sources) {
    const activeSources = sources.filter(Boolean);
    const getEntry = (source) => entries.get(getEntryKey(source));
    let states;

    return {
      getStates() {
        const nextStates = sources.map(getState);
        if (!isEqual(states, nextStates)) states = nextStates;
        return states;
      },
      subscribe(onChange) {
        const unsubscribes = activeSources.map((source) => subscribe(source, () => onChange()));
        return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
      },
      retry() {
        activeSources
          .filter((source) => getEntry(source)?.state.error)
          .forEach((source) => startObserver(getEntry(source), source));
      },
      loadMore: (sourceIndex) => getEntry(sources[sourceIndex])?.observer.loadMore(),
    };
  }

  return { select };
}
