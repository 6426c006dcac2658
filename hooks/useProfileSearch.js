import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { useSession } from '../contexts/SessionContext';

const DEBOUNCE_DELAY_MS = 300;

/** Searches all runners by name once typing pauses. The result has the shape of `useLiveData`'s. */
export function useProfileSearch(searchQuery) {
  const { callFunction } = useSession();
  const [debouncedQuery, setDebouncedQuery] = useState(searchQuery);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(searchQuery), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchQuery]);

  const { data, error, isPending, refetch } = useQuery({
    queryKey: ['profileSearch', searchQuery],
    queryFn: () => callFunction('searchProfiles', { searchQuery }),
    enabled: searchQuery === debouncedQuery && searchQuery.length >= LIMITS.searchQuery.min,
  });
  return { data: data?.profiles ?? [], isLoading: isPending, error, retry: refetch };
}
