import { useOwnRuns } from '../contexts/OwnRunsContext';
import { isRunEditable } from '../utils/runText';
import { useClubRequests } from './useClubs';
import { useIncomingRequesterIds } from './useFriendRequests';
import { useNow } from './useNow';

/** The number of invitations and join requests of one own run that await the viewer's answer. */
export function countOpenAnswers({ run, participation }, now) {
  if (!isRunEditable(run, now)) return 0;
  return participation.state === 'invited' ? 1 : (participation.requestCount ?? 0);
}

/** The number of things that await the viewer's answer, by route name. */
export function useBadgeCounts() {
  const now = useNow();
  return {
    MyRuns: useOwnRuns().data.reduce((sum, ownRun) => sum + countOpenAnswers(ownRun, now), 0),
    Friends: useIncomingRequesterIds().length,
    Clubs: useClubRequests().length,
  };
}
