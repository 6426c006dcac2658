import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { canAdministerClub } from '../clubs/clubChecks.js';
import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { getActiveProfile, getActiveProfiles } from '../core/users.js';
import { addLocalDays, DAYS_PER_WEEK, getWeekday } from '../domain/recurrence.js';
import { insertRun } from '../runs/insertRun.js';
import { getMeetingTimezone, pickFields, RUN_FIELD_NAMES } from '../runs/runFields.js';
import { planOccurrences } from './schedule.js';

export const TEMPLATE_FIELD_NAMES = RUN_FIELD_NAMES.filter((name) => name !== 'localDate');

async function insertOccurrences(transaction, series, occurrences) {
  const { id: seriesId, hostId, template } = series;
  const host = await getActiveProfile(transaction, hostId);
  if (!host) return;
  const invitees = (await getActiveProfiles(transaction, series.inviteeIds)).filter(Boolean);
  // A host who is no longer an admin stops posting as the club.
  const isClubRun =
    template.clubId !== null && (await canAdministerClub(transaction, template.clubId, hostId));

  for (const { localDate, occurrenceIndex } of occurrences) {
    const fields = { ...template, localDate, clubId: isClubRun ? template.clubId : null };
    insertRun(transaction, {
      runId: randomUUID(),
      fields,
      host,
      invitees,
      seriesId,
      occurrenceIndex,
    });
  }
}

/** Writes `series` with its derived fields, and creates the occurrences that are due. */
export async function saveSeries(transaction, series) {
  const { id, hostId, template, untilDate } = series;
  const inviteeIds = template.visibility === 'private' ? series.inviteeIds : [];
  const localTime = template.localTime;
  const timezone = getMeetingTimezone(template);
  const { occurrences, nextLocalDate, nextOccurrenceIndex, nextStartsAtMs } = planOccurrences(
    { ...series, localTime, timezone },
    transaction.now,
  );

  if (occurrences.length > 0) {
    await insertOccurrences(transaction, { ...series, inviteeIds }, occurrences);
  }
  transaction.set(paths.series(id), {
    hostId,
    template,
    inviteeIds,
    weekday: getWeekday(nextLocalDate),
    localTime,
    timezone,
    untilDate,
    nextLocalDate,
    nextOccurrenceIndex,
    nextStartsAt: nextStartsAtMs === null ? null : Timestamp.fromMillis(nextStartsAtMs),
  });
}

/** Creates a series whose occurrence 0, which the caller writes, has `fields`. Returns its id. */
export async function startSeries(transaction, { hostId, fields, untilDate, inviteeIds = [] }) {
  const id = randomUUID();
  await saveSeries(transaction, {
    id,
    hostId,
    template: pickFields(fields, TEMPLATE_FIELD_NAMES),
    inviteeIds,
    untilDate,
    nextLocalDate: addLocalDays(fields.localDate, DAYS_PER_WEEK),
    nextOccurrenceIndex: 1,
  });
  return id;
}

/** Returns the series' scheduled runs that have not started, in date order. */
export function getUpcomingOccurrences(transaction, seriesId) {
  const startDate = Timestamp.fromMillis(transaction.now);
  return transaction.query(queryShapes.upcomingOccurrences({ seriesId, startDate }));
}

/** "Following" is by position in the series, so moving one date does not change its followers. */
export async function getFollowingOccurrences(transaction, run) {
  const occurrences = await getUpcomingOccurrences(transaction, run.seriesId);
  return occurrences.filter(({ occurrenceIndex }) => occurrenceIndex > run.occurrenceIndex);
}

/** Stops the series from creating occurrences, and moves its `untilDate` before `run`. */
export async function endSeriesBefore(transaction, run) {
  const series = await transaction.get(paths.series(run.seriesId));
  if (!series) return;
  const [untilDate] = [
    series.untilDate,
    addLocalDays(run.localDate, -1),
    addLocalDays(series.nextLocalDate, -1),
  ].sort();
  transaction.update(paths.series(series.id), { untilDate, nextStartsAt: null });
}
