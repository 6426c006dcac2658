import { requireAdministeredClub } from '../clubs/clubChecks.js';
import { createRefusal } from '../core/refusal.js';
import { requireCallerProfile } from '../core/users.js';
import { convertRunToSeries, editSeries } from '../series/editSeries.js';
import { editRuns, readRunFields } from './editRuns.js';
import { assertRunUpcoming, assertStartInRange, requireHostedRun } from './runChecks.js';
import { deriveRunData, mergeRunFields } from './runFields.js';

function assertPaceOrder({ paceFromSec, paceToSec }) {
  if (paceFromSec > paceToSec) {
    throw createRefusal(
      'invalid_input',
      `paceFromSec ${paceFromSec} is greater than paceToSec ${paceToSec}.`,
      { fields: ['changedFields.paceToSec'] },
    );
  }
}

export async function updateRun(transaction, callerId, { runId, seriesScope, changedFields }) {
  const { repeatUntilDate, ...changedRunFields } = changedFields;
  const run = await requireHostedRun(transaction, runId, callerId);
  await requireCallerProfile(transaction, callerId);
  assertRunUpcoming(run, transaction.now);

  const fields = mergeRunFields(await readRunFields(transaction, run), changedRunFields);
  assertPaceOrder(fields);
  const { runData } = deriveRunData(fields);
  if (!runData.startsAt.isEqual(run.startsAt)) assertStartInRange(runData, transaction.now);
  if (fields.clubId && fields.clubId !== run.clubId) {
    await requireAdministeredClub(transaction, fields.clubId, callerId);
  }

  if (run.seriesId) {
    await editSeries(transaction, { run, fields, seriesScope, repeatUntilDate });
    return;
  }
  await editRuns(transaction, [{ run, changedFields: fields }]);
  if (repeatUntilDate) await convertRunToSeries(transaction, { run, fields, repeatUntilDate });
}
