import { forEachDocument, PAGE_SIZE } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { runTransaction } from '../core/transaction.js';
import { endFriendship } from '../friends/friendships.js';
import { accountQueryShapes } from './queryShapes.js';

function deleteFriendship(dependencies, { requesterId, addresseeId }) {
  return runTransaction(dependencies, async (transaction) => {
    await endFriendship(transaction, requesterId, addresseeId);
    // endFriendship keeps a declined request.
    transaction.delete(paths.friendship(requesterId, addresseeId));
  });
}

/** Also removes the user from the other users' friend lists and series invitations. */
export async function deleteFriendships(dependencies, userId) {
  const { requestedFriendships, receivedFriendships } = accountQueryShapes;
  for (const getShape of [requestedFriendships, receivedFriendships]) {
    await forEachDocument(dependencies.db, getShape({ userId, limit: PAGE_SIZE }), (friendship) =>
      deleteFriendship(dependencies, friendship),
    );
  }
}
