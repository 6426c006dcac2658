import { Timestamp } from 'firebase-admin/firestore';

import { deleteQueryResults } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { runTransaction } from '../core/transaction.js';
import { deleteDirectConversations, deleteMessages, refreshPreviews } from './deleteChatData.js';
import { clearClubCreator, deleteClubMemberships } from './deleteClubMemberships.js';
import { deleteFriendships } from './deleteFriendships.js';
import { deleteHostedSeries, deleteParticipations, eraseHostedRuns } from './deleteRunData.js';
import { accountQueryShapes } from './queryShapes.js';

/** From here on, the rules and the callables refuse the user's writes and any new link to them. */
function markUserDeleted(dependencies, userId) {
  return runTransaction(dependencies, async (transaction) => {
    if (await transaction.get(paths.deletedUser(userId))) return;
    const deletedAt = Timestamp.fromMillis(transaction.now);
    transaction.set(paths.deletedUser(userId), { deletedAt });
  });
}

function deleteReceivedBlocks({ db }, userId) {
  return deleteQueryResults(db, accountQueryShapes.receivedBlocks({ userId }));
}

function deleteCausedNotifications({ db }, userId) {
  return deleteQueryResults(db, accountQueryShapes.causedNotifications({ userId }));
}

async function deletePersonalDocuments({ db }, userId) {
  const batch = db.batch();
  const pathGetters = [paths.profileSearch, paths.pushSettings, paths.friendList, paths.rateLimits];
  for (const getPath of pathGetters) batch.delete(db.doc(getPath(userId)));
  await batch.commit();
  await db.recursiveDelete(db.doc(paths.profile(userId)));
}

async function deleteAuthUser({ auth }, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/**
 * Each step finds its remaining work by query and stores no progress, so a repeated call continues
 * where a failed one stopped.
 */
export const DELETION_STEPS = [
  markUserDeleted,
  deleteHostedSeries,
  // Precedes deleteParticipations, so that the host's own spot promotes nobody from a waitlist.
  eraseHostedRuns,
  deleteParticipations,
  // Makes the direct conversations read-only before their messages are deleted.
  deleteFriendships,
  deleteDirectConversations,
  deleteMessages,
  refreshPreviews,
  deleteClubMemberships,
  clearClubCreator,
  deleteReceivedBlocks,
  deleteCausedNotifications,
  deletePersonalDocuments,
  // Last, because the user must be able to sign in to repeat a failed call.
  deleteAuthUser,
];

export async function deleteAccount(dependencies, userId) {
  for (const runStep of DELETION_STEPS) await runStep(dependencies, userId);
}
