import { Timestamp } from 'firebase-admin/firestore';

import { postSystemMessage } from '../chat/conversations.js';
import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { createRefusal } from '../core/refusal.js';
import { reconcileParticipations } from '../participations/reconcileParticipations.js';
import { notifications } from '../push/notifications.js';
import { assertStartInFuture } from './runChecks.js';
import { deriveRunData, getChangedFieldNames, getRunFields, mergeRunFields } from './runFields.js';
import { describeRunChanges } from './runText.js';

export async function readRunFields(transaction, run) {
  return getRunFields(run, await transaction.get(paths.meeting(run.id)));
}

function assertCapacityCoversGoing({ id, capacity, goingCount }) {
  if (capacity !== null && capacity < goingCount) {
    throw createRefusal(
      'capacity_below_going',
      `capacity ${capacity} is less than goingCount ${goingCount} of run ${id}.`,
      { goingCount },
    );
  }
}

async function copyStartToParticipations(transaction, { id: runId, startsAt }) {
  const participations = await transaction.query(queryShapes.runParticipations({ runId }));
  for (const { userId } of participations) {
    transaction.update(paths.participation(runId, userId), { startsAt });
  }
}

/** Returns the edited run and the summary for its attendees, which is '' if they need none. */
async function editRun(transaction, previousRun, changedFields) {
  const previousFields = await readRunFields(transaction, previousRun);
  const { runData, meeting } = deriveRunData(mergeRunFields(previousFields, changedFields));
  const run = { ...previousRun, ...runData };
  const fields = getRunFields(run, meeting);
  const changedFieldNames = getChangedFieldNames(previousFields, fields);
  if (changedFieldNames.length === 0) return { run, changeSummary: '' };

  assertStartInFuture(run, transaction.now);
  assertCapacityCoversGoing(run);
  const updatedAt = Timestamp.fromMillis(transaction.now);
  transaction.update(paths.run(run.id), { ...runData, updatedAt });
  transaction.set(paths.meeting(run.id), meeting);
  if (!run.startsAt.isEqual(previousRun.startsAt)) {
    await copyStartToParticipations(transaction, run);
  }
  if (run.visibility !== previousRun.visibility || run.capacity !== previousRun.capacity) {
    await reconcileParticipations(transaction, run);
  }
  return { run, changeSummary: describeRunChanges(previousFields, fields, changedFieldNames) };
}

/**
 * Applies `edits`, `[{ run, changedFields }]` in date order. Each run gets its own system message,
 * and each attendee one notification, about the first of their runs.
 */
export async function editRuns(transaction, edits) {
  const notifiedUserIds = new Set();
  for (const edit of edits) {
    const { run, changeSummary } = await editRun(transaction, edit.run, edit.changedFields);
    if (!changeSummary) continue;
    postSystemMessage(transaction, run.id, changeSummary);
    const { memberIds } = await transaction.get(paths.conversation(run.id));
    const recipientIds = memberIds.filter((userId) => !notifiedUserIds.has(userId));
    transaction.notify(recipientIds, notifications.runChanged(run, changeSummary));
    for (const userId of recipientIds) notifiedUserIds.add(userId);
  }
}
