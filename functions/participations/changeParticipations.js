import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { createNotAllowedRefusal, createRefusal } from '../core/refusal.js';
import { ACTIVE_STATES, countFreeSpots, resolveTransition } from '../domain/participation.js';
import { notifications } from '../push/notifications.js';
import { isRunUpcoming } from '../runs/runChecks.js';
import { buildParticipation, getDefaultPace } from './participationRows.js';

// The only code that changes a participation's state. It keeps the run's counts, the waitlist's
// positions, the conversation's members and the host's request count equal to the rows.

function filterEntering(changes, state) {
  return changes.filter((change) => change.state === state && change.previous?.state !== state);
}

function filterExiting(changes, state) {
  return changes.filter((change) => change.state !== state && change.previous?.state === state);
}

function getCountDelta(changes, state) {
  return filterEntering(changes, state).length - filterExiting(changes, state).length;
}

function getUserIds(entries) {
  return entries.map(({ userId }) => userId);
}

async function attachPreviousRows(transaction, run, changes) {
  const rows = await transaction.getAll(
    changes.map(({ userId }) => paths.participation(run.id, userId)),
  );
  return changes.map((change, index) => ({ ...change, previous: rows[index] }));
}

export async function readWaitlist(transaction, run) {
  if (run.waitlistCount === 0) return [];
  const rows = await transaction.query(
    queryShapes.runParticipationsInStates({ runId: run.id, states: ['waitlisted'] }),
  );
  return rows.sort((a, b) => a.waitlistPosition - b.waitlistPosition);
}

/** Returns the promotions that `changes` cause, and the remaining waitlist if it changes. */
async function planWaitlist(transaction, run, changes) {
  const goingCount = run.goingCount + getCountDelta(changes, 'going');
  const freeSpotCount = isRunUpcoming(run, transaction.now)
    ? countFreeSpots({ ...run, goingCount })
    : 0;
  const entering = filterEntering(changes, 'waitlisted');
  const exitingIds = getUserIds(filterExiting(changes, 'waitlisted'));
  if (freeSpotCount === 0 && entering.length === 0 && exitingIds.length === 0) {
    return { promotions: [], waitlist: [] };
  }

  const remaining = (await readWaitlist(transaction, run))
    .filter(({ userId }) => !exitingIds.includes(userId))
    .map((row) => ({ userId: row.userId, previous: row }));
  return {
    promotions: remaining.slice(0, freeSpotCount).map((entry) => ({ ...entry, state: 'going' })),
    waitlist: [...remaining.slice(freeSpotCount), ...entering],
  };
}

async function writeRows(transaction, run, changes) {
  const hasOwnPace = ({ previous }) => ACTIVE_STATES.includes(previous?.state);
  const profilePaths = changes
    .filter((change) => change.state !== null && !hasOwnPace(change))
    .map(({ userId }) => paths.profile(userId));
  const profiles = await transaction.getAll(profilePaths);

  changes.forEach((change, index) => {
    const { userId, state, previous } = change;
    const path = paths.participation(run.id, userId);
    if (state === null) return transaction.delete(path);
    const profile = profiles.find((candidate) => candidate?.id === userId);
    const paceSec =
      change.paceSec ?? (hasOwnPace(change) ? previous.paceSec : getDefaultPace(run, profile));
    // Lists sort by updatedAt, so the offset preserves the order within one transaction.
    const updatedAt = Timestamp.fromMillis(transaction.now + index);
    transaction.set(path, buildParticipation(run, { userId, state, paceSec, updatedAt }));
  });
}

function writeWaitlistPositions(transaction, run, waitlist) {
  waitlist.forEach(({ userId, previous }, index) => {
    if (previous?.waitlistPosition === index + 1) return;
    transaction.update(paths.participation(run.id, userId), { waitlistPosition: index + 1 });
  });
}

function writeRunCounts(transaction, run, changes) {
  const goingDelta = getCountDelta(changes, 'going');
  const waitlistDelta = getCountDelta(changes, 'waitlisted');
  if (goingDelta === 0 && waitlistDelta === 0) return;
  transaction.update(paths.run(run.id), {
    goingCount: run.goingCount + goingDelta,
    waitlistCount: run.waitlistCount + waitlistDelta,
  });
}

function writeConversationMembers(transaction, run, changes) {
  const path = paths.conversation(run.id);
  const addedIds = getUserIds(filterEntering(changes, 'going'));
  const removedIds = getUserIds(filterExiting(changes, 'going'));
  if (addedIds.length > 0) {
    transaction.update(path, { memberIds: FieldValue.arrayUnion(...addedIds) });
  }
  if (removedIds.length > 0) {
    transaction.update(path, { memberIds: FieldValue.arrayRemove(...removedIds) });
  }
}

async function writeRequestCount(transaction, run, changes) {
  const requestDelta = getCountDelta(changes, 'requested');
  if (requestDelta === 0 || run.hostId === null) return;
  const path = paths.participation(run.id, run.hostId);
  // The row is missing while the host's account is being deleted.
  const hostRow = await transaction.get(path);
  if (hostRow) transaction.update(path, { requestCount: hostRow.requestCount + requestDelta });
}

/**
 * Writes `requestedChanges`, `[{ userId, state, paceSec? }]`, without consulting the state table. A
 * null `state` deletes the row. Free spots on an upcoming run go to the waitlist, oldest first.
 */
export async function changeParticipations(transaction, run, requestedChanges) {
  const directChanges = await attachPreviousRows(transaction, run, requestedChanges);
  const { promotions, waitlist } = await planWaitlist(transaction, run, directChanges);
  const changes = [...directChanges, ...promotions];

  await writeRows(transaction, run, changes);
  writeWaitlistPositions(transaction, run, waitlist);
  writeRunCounts(transaction, run, changes);
  writeConversationMembers(transaction, run, changes);
  await writeRequestCount(transaction, run, changes);
  transaction.notify(getUserIds(promotions), notifications.promoted(run));
}

/**
 * Applies `events`, `[{ userId, event, paceSec? }]`, in order through the state table, or refuses
 * them all. Returns the new state of each.
 */
export async function applyParticipationEvents(transaction, run, events) {
  const changes = [];
  for (const entry of await attachPreviousRows(transaction, run, events)) {
    const { event, previous } = entry;
    const state = previous?.state ?? null;
    const goingCount = run.goingCount + getCountDelta(changes, 'going');
    const { nextState, refusalReason } = resolveTransition({
      event,
      state,
      run: { ...run, goingCount },
    });
    if (refusalReason === 'not_allowed') throw createNotAllowedRefusal();
    if (refusalReason) {
      throw createRefusal(refusalReason, `Run ${run.id} refuses event ${event} in state ${state}.`);
    }
    changes.push({ ...entry, state: nextState });
  }
  await changeParticipations(transaction, run, changes);
  return changes.map(({ state }) => state);
}
