import { canSeeRun } from 'kiezrun-functions/domain/participation';

import { useOwnRuns } from '../contexts/OwnRunsContext';
import { useViewer } from '../contexts/ViewerContext';
import { getParticipationSource } from '../services/participations';
import { getMeetingPointSource, getRunSource } from '../services/runs';
import { useLiveData } from './useLiveData';

/** The viewer's participation in any state, as `data`. Pass null for no run. */
function useParticipation(runId) {
  const { userId } = useViewer();
  const activeParticipation = useOwnRuns().participationsByRunId.get(runId);
  const stored = useLiveData(
    runId && !activeParticipation && getParticipationSource(runId, userId),
  );
  return { ...stored, data: activeParticipation ?? stored.data };
}

/**
 * A run as the viewer may see it. The server revokes a listener only at the document's next change,
 * so `run` and `meetingPoint` are also withheld here as soon as the viewer loses access.
 */
export function useRun(runId) {
  const { userId, friendIds, blockedUserIds, isLoading: isViewerLoading } = useViewer();
  const runState = useLiveData(runId && getRunSource(runId));
  const participationState = useParticipation(runId);
  const participation = participationState.data ?? null;
  const state = participation?.state ?? null;
  const isGoing = state === 'going';
  const privatePoint = useLiveData(isGoing && getMeetingPointSource(runId));

  const storedRun = runState.data;
  const isHost = storedRun?.hostId === userId;
  const isHostFriend = friendIds.includes(storedRun?.hostId);
  const isVisible =
    Boolean(storedRun) &&
    canSeeRun({ visibility: storedRun.visibility, isHost, isHostFriend, state }) &&
    !blockedUserIds.includes(storedRun.hostId);

  return {
    run: isVisible ? storedRun : null,
    meetingPoint: (isVisible && (storedRun.publicMeetingPoint ?? privatePoint.data)) || null,
    participation,
    state,
    isGoing,
    isHost,
    isHostFriend,
    isLoading:
      runState.isLoading ||
      (Boolean(storedRun) && (participationState.isLoading || isViewerLoading)),
    isMeetingPointLoading: privatePoint.isLoading,
    isLive: runState.isLive,
    error: runState.error,
    retry: runState.retry,
  };
}
