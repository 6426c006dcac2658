import { useState } from 'react';

import { useOwnRuns } from '../contexts/OwnRunsContext';
import { useSession } from '../contexts/SessionContext';
import { getPastParticipationsSource } from '../services/participations';
import { getRunSource } from '../services/runs';
import { hasRunEnded } from '../utils/runText';
import { flattenSections } from '../utils/sections';
import { countOpenAnswers } from './useBadgeCounts';
import { useLiveData, useLiveDocuments } from './useLiveData';

const SECTION_TITLES = ['Needs your answer', 'Waiting for a spot', 'Coming up'];

function getSectionIndex(ownRun, now) {
  if (countOpenAnswers(ownRun, now) > 0) return 0;
  const isWaiting = ['requested', 'waitlisted'].includes(ownRun.participation.state);
  return isWaiting && ownRun.run.status === 'scheduled' ? 1 : 2;
}

export function useUpcomingRunRows(now) {
  const ownRuns = useOwnRuns();
  const upcomingRuns = ownRuns.data.filter(({ run }) => !hasRunEnded(run, now));
  const sections = SECTION_TITLES.map((title, sectionIndex) => [
    title,
    upcomingRuns
      .filter((ownRun) => getSectionIndex(ownRun, now) === sectionIndex)
      .map(({ run }) => ({ id: run.id, run })),
  ]);
  return { ...ownRuns, data: flattenSections(sections) };
}

export function usePastRunRows(now) {
  const { userId } = useSession();
  const [openedAt] = useState(now);
  const participations = useLiveData(getPastParticipationsSource(userId, openedAt));
  const runs = useLiveDocuments(
    (participations.data ?? []).map(({ runId }) => getRunSource(runId)),
  );
  return {
    ...participations,
    data: runs.data.map((run) => ({ id: run.id, run })),
    isLoading: participations.isLoading || runs.isLoading,
  };
}
