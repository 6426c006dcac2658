import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { createRefusal } from '../core/refusal.js';
import { getFriendIds } from '../core/users.js';
import { isMeetingPointHidden } from '../domain/participation.js';
import { addLocalDays, countDaysBetween } from '../domain/recurrence.js';
import { cancelRuns } from '../runs/cancelRuns.js';
import { editRuns, readRunFields } from '../runs/editRuns.js';
import { assertRepeatUntilInRange } from '../runs/runChecks.js';
import {
  deriveRunData,
  getChangedFieldNames,
  MEETING_FIELD_NAMES,
  PACE_FIELD_NAMES,
  pickFields,
} from '../runs/runFields.js';
import {
  getFollowingOccurrences,
  saveSeries,
  startSeries,
  TEMPLATE_FIELD_NAMES,
} from './series.js';

// These propagate as units. Half of one coordinate or pace range with half of another is invalid.
const FIELD_GROUPS = [MEETING_FIELD_NAMES, PACE_FIELD_NAMES];

/** Returns what "this and following" propagates: the changed fields, and the date as an offset. */
function getPropagatedChanges(previousFields, fields) {
  const names = getChangedFieldNames(previousFields, fields)
    .filter((name) => TEMPLATE_FIELD_NAMES.includes(name))
    .flatMap((name) => FIELD_GROUPS.find((group) => group.includes(name)) ?? name);
  return {
    sharedFields: pickFields(fields, names),
    dayOffset: countDaysBetween(previousFields.localDate, fields.localDate),
  };
}

/** Refuses to copy a hidden meeting point to `targets`, runs or a template, that would publish it. */
function assertMeetingPointStaysHidden(fields, sharedFields, targets) {
  if (!('meetLat' in sharedFields) || !isMeetingPointHidden(fields.visibility)) return;
  const visibilities = targets.map((target) => sharedFields.visibility ?? target.visibility);
  if (!visibilities.every(isMeetingPointHidden)) {
    throw createRefusal(
      'meeting_point_exposed',
      'seriesScope following would copy a hidden meeting point to an open or friends run.',
    );
  }
}

/** Edits the occurrence `run` to have `fields`, and applies the effects on the rest of its series. */
export async function editSeries(transaction, { run, fields, seriesScope, repeatUntilDate }) {
  const series = await transaction.get(paths.series(run.seriesId));
  const previousFields = await readRunFields(transaction, run);
  const { sharedFields, dayOffset } =
    seriesScope === 'following'
      ? getPropagatedChanges(previousFields, fields)
      : { sharedFields: {}, dayOffset: 0 };

  const shiftedUntilDate = addLocalDays(series.untilDate, dayOffset);
  const untilDate = repeatUntilDate ?? shiftedUntilDate;
  const hasNewEnd = untilDate !== shiftedUntilDate;
  if (hasNewEnd) {
    assertRepeatUntilInRange(untilDate, deriveRunData(fields).runData, transaction.now);
  }

  const edits = [{ run, changedFields: fields }];
  const hasSeriesChange = hasNewEnd || dayOffset !== 0 || Object.keys(sharedFields).length > 0;
  if (!hasSeriesChange) return editRuns(transaction, edits);

  const followingRuns = await getFollowingOccurrences(transaction, run);
  assertMeetingPointStaysHidden(fields, sharedFields, [...followingRuns, series.template]);
  const runsPastEnd = [];
  for (const occurrence of followingRuns) {
    const localDate = addLocalDays(occurrence.localDate, dayOffset);
    if (hasNewEnd && localDate > untilDate) runsPastEnd.push(occurrence);
    else edits.push({ run: occurrence, changedFields: { ...sharedFields, localDate } });
  }
  await editRuns(transaction, edits);
  await cancelRuns(transaction, runsPastEnd);
  await saveSeries(transaction, {
    ...series,
    template: { ...series.template, ...sharedFields },
    nextLocalDate: addLocalDays(series.nextLocalDate, dayOffset),
    untilDate,
  });
}

/** Makes the single `run` the first of a series. A private run's guests are invited to the rest. */
export async function convertRunToSeries(transaction, { run, fields, repeatUntilDate }) {
  assertRepeatUntilInRange(repeatUntilDate, deriveRunData(fields).runData, transaction.now);
  const friendIds = await getFriendIds(transaction, run.hostId);
  const guests = await transaction.query(
    queryShapes.runParticipationsInStates({ runId: run.id, states: ['invited', 'going'] }),
  );
  const seriesId = await startSeries(transaction, {
    hostId: run.hostId,
    fields,
    untilDate: repeatUntilDate,
    inviteeIds: guests.map(({ userId }) => userId).filter((userId) => friendIds.includes(userId)),
  });
  transaction.update(paths.run(run.id), { seriesId, occurrenceIndex: 0 });
}
