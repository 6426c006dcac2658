import { randomUUID } from 'node:crypto';

import { getLocalDate } from './localDate.mjs';
import { MEETING_POINTS } from './meetingPoints.mjs';
import { OTHER_USER_IDS, parsePace } from './people.mjs';
import { RUNS } from './runs.mjs';

function parsePaceRange(paceRange) {
  const [paceFromSec, paceToSec] = paceRange.split('-').map(parsePace);
  return { paceFromSec, paceToSec };
}

function buildRunInput(run, clubIds) {
  const { title, vibe, localTime, distanceKm, capacity, visibility = 'open' } = run;
  return {
    runId: randomUUID(),
    title,
    vibe,
    localDate: getLocalDate(run.day),
    localTime,
    ...MEETING_POINTS[run.meetingPoint],
    distanceKm,
    ...parsePaceRange(run.pace),
    paceGroups: run.paceGroups?.map(parsePaceRange),
    visibility,
    capacity,
    clubId: clubIds[run.club],
    repeatUntilDate: run.weekCount && getLocalDate(run.day + 7 * (run.weekCount - 1)),
  };
}

/** Returns the users whom `run` does not name, rotated by `runIndex` so that runs differ. */
function getUnnamedUserIds({ hostId, going = [], requested = [] }, runIndex) {
  const namedIds = [hostId, ...going, ...requested];
  const userIds = OTHER_USER_IDS.filter((userId) => !namedIds.includes(userId));
  const offset = (runIndex * 7) % userIds.length;
  return [...userIds.slice(offset), ...userIds.slice(0, offset)];
}

async function seedParticipants(call, runId, run, unnamedIds) {
  const { hostId, visibility, going = [], requested = [], invited = [] } = run;
  const { extraCount = 0, waitlistCount = 0 } = run;
  const goingIds = [...going, ...unnamedIds.slice(0, extraCount)];
  const waitlistIds = unnamedIds.slice(extraCount, extraCount + waitlistCount);

  if (visibility === 'private') {
    await call(hostId, 'inviteFriends', { runId, userIds: [...going, ...invited] });
    for (const userId of going) {
      await call(userId, 'respondToInvitation', { runId, isAccepted: true });
    }
    return;
  }
  for (const userId of goingIds) await call(userId, 'joinRun', { runId });
  if (visibility === 'request') await call(hostId, 'approveAllJoinRequests', { runId });
  for (const userId of requested) await call(userId, 'joinRun', { runId });
  for (const userId of waitlistIds) await call(userId, 'joinWaitlist', { runId });
}

/** Posts and fills every run. Resolves to the ids of the runs that have a `key`, by that key. */
export async function seedRuns(call, clubIds) {
  const runIds = {};
  for (const [runIndex, run] of RUNS.entries()) {
    const { runId } = await call(run.hostId, 'createRun', buildRunInput(run, clubIds));
    await seedParticipants(call, runId, run, getUnnamedUserIds(run, runIndex));
    if (run.key) runIds[run.key] = runId;
  }
  return runIds;
}
