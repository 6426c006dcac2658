import { useMemo } from 'react';

import { OwnRunsContext } from '../../contexts/OwnRunsContext';
import { useSession } from '../../contexts/SessionContext';
import { useLiveData, useLiveDataList, useLiveDocuments } from '../../hooks/useLiveData';
import { getUpcomingParticipationsSource } from '../../services/participations';
import { getMeetingPointSource, getRunSource } from '../../services/runs';

/** Keeps the viewer's runs and their hidden meeting points in the cache, so they open offline. */
export function OwnRunsProvider({ children }) {
  const { userId, openedAt } = useSession();
  const participations = useLiveData(getUpcomingParticipationsSource(userId, openedAt));
  const participationsByRunId = useMemo(
    () => new Map(participations.data?.map((row) => [row.runId, row])),
    [participations.data],
  );
  const runs = useLiveDocuments([...participationsByRunId.keys()].map(getRunSource));
  const { states: hiddenPoints } = useLiveDataList(
    runs.data.map(
      (run) =>
        !run.publicMeetingPoint &&
        participationsByRunId.get(run.id).state === 'going' &&
        getMeetingPointSource(run.id),
    ),
  );

  const ownRuns = useMemo(
    () => ({
      ...participations,
      data: runs.data.map((run, runIndex) => ({
        run,
        participation: participationsByRunId.get(run.id),
        meetingPoint: run.publicMeetingPoint ?? hiddenPoints[runIndex].data ?? null,
      })),
      participationsByRunId,
      isLoading: participations.isLoading || runs.isLoading,
    }),
    [participations, participationsByRunId, runs, hiddenPoints],
  );

  return <OwnRunsContext value={ownRuns}>{children}</OwnRunsContext>;
}
