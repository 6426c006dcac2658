import { requireAdministeredClub } from '../clubs/clubChecks.js';
import { paths } from '../core/paths.js';
import { consumeRateLimit } from '../core/rateLimits.js';
import { createRefusal } from '../core/refusal.js';
import { requireCallerProfile } from '../core/users.js';
import { startSeries } from '../series/series.js';
import { insertRun } from './insertRun.js';
import { assertRepeatUntilInRange, assertStartInRange } from './runChecks.js';
import { deriveRunData } from './runFields.js';

export async function createRun(transaction, callerId, { runId, repeatUntilDate, ...fields }) {
  const existingRun = await transaction.get(paths.run(runId));
  if (existingRun?.hostId === callerId) return { runId, seriesId: existingRun.seriesId };
  if (existingRun) throw createRefusal('id_conflict', `runId ${runId} is already in use.`);

  const host = await requireCallerProfile(transaction, callerId);
  const { runData } = deriveRunData(fields);
  assertStartInRange(runData, transaction.now);
  if (repeatUntilDate) assertRepeatUntilInRange(repeatUntilDate, runData, transaction.now);
  if (fields.clubId) await requireAdministeredClub(transaction, fields.clubId, callerId);
  await consumeRateLimit(transaction, callerId, 'runs');

  if (!repeatUntilDate) {
    insertRun(transaction, { runId, fields, host });
    return { runId, seriesId: null };
  }
  const seriesId = await startSeries(transaction, {
    hostId: callerId,
    fields,
    untilDate: repeatUntilDate,
  });
  insertRun(transaction, { runId, fields, host, seriesId, occurrenceIndex: 0 });
  return { runId, seriesId };
}
