import { Timestamp } from 'firebase-admin/firestore';

import { insertConversation } from '../chat/conversations.js';
import { paths } from '../core/paths.js';
import { buildParticipation, getDefaultPace } from '../participations/participationRows.js';
import { deriveRunData } from './runFields.js';

/**
 * Writes a new run with its meeting point, its conversation and its participations. `host` and
 * `invitees` are profiles.
 */
export function insertRun(
  transaction,
  { runId, fields, host, invitees = [], seriesId = null, occurrenceIndex = null },
) {
  const { runData, meeting } = deriveRunData(fields);
  const updatedAt = Timestamp.fromMillis(transaction.now);
  transaction.set(paths.run(runId), {
    ...runData,
    hostId: host.id,
    seriesId,
    occurrenceIndex,
    status: 'scheduled',
    goingCount: 1,
    waitlistCount: 0,
    updatedAt,
  });
  transaction.set(paths.meeting(runId), meeting);
  insertConversation(transaction, runId, { kind: 'run', runId, memberIds: [host.id] });

  const run = { ...runData, id: runId, hostId: host.id };
  for (const profile of [host, ...invitees]) {
    transaction.set(
      paths.participation(runId, profile.id),
      buildParticipation(run, {
        userId: profile.id,
        state: profile === host ? 'going' : 'invited',
        paceSec: getDefaultPace(run, profile),
        updatedAt,
      }),
    );
  }
}
