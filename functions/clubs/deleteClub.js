import { drainQuery, PAGE_SIZE } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { runTransaction } from '../core/transaction.js';
import { createNotAdminRefusal, isActiveAdmin } from './clubChecks.js';

/**
 * Deletes a club and its members, and detaches its runs and series. The club goes first, so that
 * nothing new can attach to it. The admins go last, so that one of them can repeat a failed call.
 */
export async function deleteClubData(dependencies, clubId) {
  const limit = PAGE_SIZE;
  await dependencies.db.doc(paths.club(clubId)).delete();
  await drainQuery(dependencies, queryShapes.clubSeries({ clubId, limit }), (transaction, { id }) =>
    transaction.update(paths.series(id), { 'template.clubId': null }),
  );
  await drainQuery(dependencies, queryShapes.clubRuns({ clubId, limit }), (transaction, { id }) =>
    transaction.update(paths.run(id), { clubId: null }),
  );
  for (const role of ['member', 'admin']) {
    const shape = queryShapes.clubMembersInRole({ clubId, role, limit });
    await drainQuery(dependencies, shape, (transaction, { userId }) =>
      transaction.delete(paths.clubMember(clubId, userId)),
    );
  }
}

export async function deleteClub(dependencies, callerId, { clubId }) {
  const isAdmin = await runTransaction(dependencies, async (transaction) => {
    const [club, member] = await transaction.getAll([
      paths.club(clubId),
      paths.clubMember(clubId, callerId),
    ]);
    if (club && !isActiveAdmin(member)) throw createNotAdminRefusal(clubId, callerId);
    // Deleting here too makes the deletion atomic with the role check.
    if (club) transaction.delete(paths.club(clubId));
    return isActiveAdmin(member);
  });
  if (isAdmin) await deleteClubData(dependencies, clubId);
}
