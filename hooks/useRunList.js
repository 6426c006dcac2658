import { useCallback, useEffect, useMemo, useState } from 'react';

import { useOwnRuns } from '../contexts/OwnRunsContext';
import { useViewer } from '../contexts/ViewerContext';
import { getRunListSources } from '../services/runs';
import { mergeRuns } from '../utils/mergeRuns';
import { getPeriodEnd, matchesFilters, NO_FILTERS } from '../utils/runFilters';
import { isRunUpcoming } from '../utils/runText';
import { useLiveDataList } from './useLiveData';

// More than a phone screen holds.
const MIN_RUN_COUNT = 5;
const NO_RUNS = [];

/**
 * The upcoming runs in `scope` (`{ field, value }`) that the viewer may see, soonest first. It pages
 * on by itself until enough runs match `filters`, or none are left.
 */
export function useRunList({ scope: { field, value }, filters = NO_FILTERS, pageSize, now }) {
  const { friendIds, blockedUserIds, isLoading: isViewerLoading } = useViewer();
  const ownRuns = useOwnRuns();
  const [openedAt, setOpenedAt] = useState(now);
  const [isRefreshRequested, setIsRefreshRequested] = useState(false);

  const endsAt = getPeriodEnd(filters.period, now);
  const { distance, pace } = filters;
  const { states, retry, loadMore } = useLiveDataList(
    getRunListSources({
      scope: { field, value },
      friendIds,
      openedAt,
      endsAt,
      distance,
      pace,
      pageSize,
    }),
  );

  const { runs, nextSourceIndex } = useMemo(() => {
    const merged = mergeRuns(
      states,
      ownRuns.data.map(({ run }) => run),
    );
    const isListed = (run) =>
      run[field] === value &&
      isRunUpcoming(run, now) &&
      !blockedUserIds.includes(run.hostId) &&
      matchesFilters(run, filters, now);
    return { ...merged, runs: merged.runs.filter(isListed) };
  }, [states, ownRuns.data, field, value, blockedUserIds, filters, now]);

  const hasMore = nextSourceIndex >= 0;
  // A query for a former friend's runs is denied until the friend list updates.
  const isLive = states.every((state) => state.isLive || state.isDenied);
  const isFilling = hasMore && isLive && runs.length < MIN_RUN_COUNT;
  const error = states.find((state) => state.error)?.error;
  const loadNextPage = useCallback(() => {
    if (nextSourceIndex >= 0) loadMore(nextSourceIndex);
  }, [loadMore, nextSourceIndex]);

  useEffect(() => {
    if (isFilling) loadNextPage();
  }, [isFilling, loadNextPage, states]);

  if (isRefreshRequested && (isLive || error)) setIsRefreshRequested(false);

  function refreshList() {
    setOpenedAt(Date.now());
    setIsRefreshRequested(true);
  }

  return {
    data: states[0].isLoading || isViewerLoading ? NO_RUNS : runs,
    isLoading:
      isViewerLoading || ownRuns.isLoading || hasMore || states.some((state) => state.isLoading),
    isRefreshing: isRefreshRequested,
    isLive,
    hasMore,
    error,
    retry,
    refreshList,
    loadMore: loadNextPage,
  };
}
