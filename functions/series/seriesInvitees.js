import { FieldValue } from 'firebase-admin/firestore';

import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { getUpcomingOccurrences } from './series.js';

function isPrivateOccurrence(run) {
  return run.seriesId !== null && run.visibility === 'private';
}

/** Returns the runs besides `run` that an invitation to it covers: a private series' other dates. */
export async function getOtherCoveredRuns(transaction, run) {
  if (!isPrivateOccurrence(run)) return [];
  const occurrences = await getUpcomingOccurrences(transaction, run.seriesId);
  return occurrences.filter((other) => other.id !== run.id && isPrivateOccurrence(other));
}

/** If `run` is in a private series, invites `userIds` to the dates that are yet to be created. */
export async function addSeriesInvitees(transaction, run, userIds) {
  if (!isPrivateOccurrence(run)) return;
  const series = await transaction.get(paths.series(run.seriesId));
  if (series?.template.visibility !== 'private') return;
  transaction.update(paths.series(series.id), { inviteeIds: FieldValue.arrayUnion(...userIds) });
}

function removeInvitee(transaction, seriesId, userId) {
  transaction.update(paths.series(seriesId), { inviteeIds: FieldValue.arrayRemove(userId) });
}

export async function removeSeriesInvitee(transaction, run, userId) {
  if (!isPrivateOccurrence(run)) return;
  const series = await transaction.get(paths.series(run.seriesId));
  if (series) removeInvitee(transaction, series.id, userId);
}

export async function removeInviteeFromHostedSeries(transaction, hostId, inviteeId) {
  const hostedSeries = await transaction.query(
    queryShapes.seriesWithInvitee({ hostId, inviteeId }),
  );
  for (const { id } of hostedSeries) removeInvitee(transaction, id, inviteeId);
}
