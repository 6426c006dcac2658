import { paths } from '../core/paths.js';
import { createRefusal } from '../core/refusal.js';
import { assertNotBlocked, requireCallerProfile } from '../core/users.js';
import { LIMITS } from '../domain/limits.js';
import { ACTIVE_STATES, isRunFull } from '../domain/participation.js';
import { notifications } from '../push/notifications.js';
import {
  assertRunUpcoming,
  assertRunVisible,
  getParticipationState,
  requireRun,
} from '../runs/runChecks.js';
import { applyParticipationEvents } from './changeParticipations.js';

/** Runs the checks that precede every way into a run, and returns the caller's profile. */
async function authorizeEntry(transaction, run, callerId) {
  const profile = await requireCallerProfile(transaction, callerId);
  if (run.hostId !== null) await assertNotBlocked(transaction, callerId, [run.hostId]);
  await assertRunVisible(transaction, run, callerId);
  assertRunUpcoming(run, transaction.now);
  return profile;
}

async function readRunAndState(transaction, runId, userId) {
  const run = await requireRun(transaction, runId);
  return { run, state: await getParticipationState(transaction, runId, userId) };
}

export async function joinRun(transaction, callerId, { runId, paceSec }) {
  const { run, state } = await readRunAndState(transaction, runId, callerId);
  if (state === 'going' || state === 'requested') return { state };

  const profile = await authorizeEntry(transaction, run, callerId);
  const [nextState] = await applyParticipationEvents(transaction, run, [
    { userId: callerId, event: 'join', paceSec },
  ]);
  if (nextState === 'requested') {
    transaction.notify([run.hostId], notifications.joinRequested(run, profile));
  }
  return { state: nextState };
}

/** If a spot has freed since the caller saw the run as full, they get it. */
export async function joinWaitlist(transaction, callerId, { runId }) {
  const { run, state } = await readRunAndState(transaction, runId, callerId);
  if (state === 'going' || state === 'waitlisted') return { state };

  await authorizeEntry(transaction, run, callerId);
  const event = isRunFull(run) || run.visibility === 'request' ? 'joinWaitlist' : 'join';
  const [nextState] = await applyParticipationEvents(transaction, run, [
    { userId: callerId, event },
  ]);
  if (run.waitlistCount >= LIMITS.waitlist.max) {
    throw createRefusal('waitlist_full', `Run ${runId} has ${run.waitlistCount} waitlisted users.`);
  }
  return { state: nextState };
}

export async function leaveRun(transaction, callerId, { runId }) {
  const { run, state } = await readRunAndState(transaction, runId, callerId);
  if (run.hostId === callerId) {
    throw createRefusal('host_cannot_leave', `Caller ${callerId} is the host of run ${runId}.`);
  }
  if (state === null) await assertRunVisible(transaction, run, callerId);
  if (!ACTIVE_STATES.includes(state)) return;
  await applyParticipationEvents(transaction, run, [{ userId: callerId, event: 'leave' }]);
}

export async function respondToInvitation(transaction, callerId, { runId, isAccepted }) {
  const { run, state } = await readRunAndState(transaction, runId, callerId);
  if (state === (isAccepted ? 'going' : 'left')) return;

  if (isAccepted) await authorizeEntry(transaction, run, callerId);
  else await assertRunVisible(transaction, run, callerId);
  const event = isAccepted ? 'acceptInvitation' : 'rejectInvitation';
  await applyParticipationEvents(transaction, run, [{ userId: callerId, event }]);
}

export async function setParticipationPace(transaction, callerId, { runId, paceSec }) {
  const { run, state } = await readRunAndState(transaction, runId, callerId);
  await assertRunVisible(transaction, run, callerId);
  if (!ACTIVE_STATES.includes(state)) {
    throw createRefusal('invalid_transition', `A participation in state ${state} has no pace.`);
  }
  transaction.update(paths.participation(runId, callerId), { paceSec });
}
