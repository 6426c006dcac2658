// What scripts/moderate.mjs can do. None of these is a callable.
import { Timestamp } from 'firebase-admin/firestore';

import { createReader } from '../core/documents.js';
import { paths } from '../core/paths.js';
import { runTransaction } from '../core/transaction.js';
import { moderationQueryShapes } from './queryShapes.js';
import { removeContent } from './removeContent.js';

export const MAX_LISTED_REPORTS = 100;

async function requireOpenReport(reader, reportId) {
  const report = await reader.get(paths.report(reportId));
  if (report?.status !== 'open') throw new Error(`No open report has the id ${reportId}.`);
  return report;
}

/** Returns the oldest MAX_LISTED_REPORTS open reports. */
export function listOpenReports({ db }) {
  return createReader(db).query(moderationQueryShapes.openReports({ limit: MAX_LISTED_REPORTS }));
}

/** The report stays open, so that the operator can also act on its author. */
export async function removeReportedContent(dependencies, reportId) {
  const report = await requireOpenReport(createReader(dependencies.db), reportId);
  await removeContent(dependencies, report);
}

/** A closed report keeps no user id and no content, so account deletion can ignore it. */
export function closeReport(dependencies, reportId) {
  return runTransaction(dependencies, async (transaction) => {
    const { targetType, reason, createdAt } = await requireOpenReport(transaction, reportId);
    transaction.set(paths.report(reportId), {
      status: 'closed',
      targetType,
      reason,
      createdAt,
      closedAt: Timestamp.fromMillis(transaction.now),
    });
  });
}

/** Blocks sign-in and token refresh. An ID token that is already issued lasts up to an hour. */
export async function disableAccount({ auth }, userId) {
  await auth.updateUser(userId, { disabled: true });
  await auth.revokeRefreshTokens(userId);
}

export async function enableAccount({ auth }, userId) {
  await auth.updateUser(userId, { disabled: false });
}
