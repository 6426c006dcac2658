import { getMidpointPace } from '../domain/paceGroups.js';

export function getDefaultPace(run, profile) {
  return profile?.paceMinSecPerKm ?? getMidpointPace(run);
}

export function buildParticipation(run, { userId, state, paceSec, updatedAt }) {
  const isHost = userId === run.hostId;
  return {
    runId: run.id,
    userId,
    role: isHost ? 'host' : 'attendee',
    state,
    startsAt: run.startsAt,
    paceSec,
    waitlistPosition: null,
    updatedAt,
    ...(isHost && { requestCount: 0 }),
  };
}
