import { paths } from '../core/paths.js';
import { createRefusal } from '../core/refusal.js';
import { getFriendIds } from '../core/users.js';
import { LIMITS } from '../domain/limits.js';
import { canSeeRun } from '../domain/participation.js';
import { countDaysBetween, DAY_MS } from '../domain/recurrence.js';
import { getLocalDate } from './localTime.js';

function createRunNotFoundRefusal(runId) {
  return createRefusal('run_not_found', `Run ${runId} does not exist or is not visible.`);
}

export async function requireRun(reader, runId) {
  const run = await reader.get(paths.run(runId));
  if (!run) throw createRunNotFoundRefusal(runId);
  return run;
}

export async function getParticipationState(reader, runId, userId) {
  const participation = await reader.get(paths.participation(runId, userId));
  return participation?.state ?? null;
}

export async function isRunVisible(reader, run, userId) {
  const friendIds = run.visibility === 'friends' ? await getFriendIds(reader, userId) : [];
  return canSeeRun({
    visibility: run.visibility,
    isHost: run.hostId === userId,
    isHostFriend: friendIds.includes(run.hostId),
    state: await getParticipationState(reader, run.id, userId),
  });
}

/** Refuses an invisible run exactly as a missing one. */
export async function assertRunVisible(reader, run, userId) {
  if (!(await isRunVisible(reader, run, userId))) throw createRunNotFoundRefusal(run.id);
}

export async function requireHostedRun(reader, runId, callerId) {
  const run = await requireRun(reader, runId);
  if (run.hostId === callerId) return run;
  await assertRunVisible(reader, run, callerId);
  throw createRefusal('not_host', `Caller ${callerId} is not the host of run ${runId}.`);
}

export function isRunUpcoming(run, now) {
  return run.status === 'scheduled' && run.startsAt.toMillis() > now;
}

export function assertRunUpcoming(run, now) {
  if (run.status === 'cancelled') {
    throw createRefusal('run_cancelled', `Run ${run.id} is cancelled.`);
  }
  if (!isRunUpcoming(run, now)) throw createRefusal('run_started', `Run ${run.id} has started.`);
}

export function assertStartInFuture({ startsAt, localDate, localTime }, now) {
  if (startsAt.toMillis() <= now) {
    throw createRefusal('start_in_past', `The start ${localDate} ${localTime} is in the past.`);
  }
}

export function assertStartInRange(runData, now) {
  assertStartInFuture(runData, now);
  if (runData.startsAt.toMillis() > now + LIMITS.daysAhead.max * DAY_MS) {
    throw createRefusal(
      'start_too_far',
      `localDate ${runData.localDate} is more than ${LIMITS.daysAhead.max} days ahead.`,
    );
  }
}

export function assertRepeatUntilInRange(repeatUntilDate, { localDate, timezone }, now) {
  const maxDayCount = LIMITS.repeatDaysAhead.max;
  const dayCount = countDaysBetween(getLocalDate(now, timezone), repeatUntilDate);
  if (repeatUntilDate < localDate || dayCount > maxDayCount) {
    throw createRefusal(
      'repeat_until_out_of_range',
      `repeatUntilDate ${repeatUntilDate} must be from ${localDate} to ${maxDayCount} days ahead.`,
    );
  }
}
