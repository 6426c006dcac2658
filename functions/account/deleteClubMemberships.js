import { getAdminIds, isActiveAdmin } from '../clubs/clubChecks.js';
import { deleteClubMember } from '../clubs/clubMembers.js';
import { deleteClubData } from '../clubs/deleteClub.js';
import { drainQuery, forEachDocument, PAGE_SIZE } from '../core/paging.js';
import { paths } from '../core/paths.js';
import { runTransaction } from '../core/transaction.js';
import { accountQueryShapes } from './queryShapes.js';

async function isSoleAdmin(transaction, member) {
  return isActiveAdmin(member) && (await getAdminIds(transaction, member.clubId)).length === 1;
}

/**
 * Deletes the membership, passing a sole admin's role to the longest-standing member. With no such
 * member it deletes the club instead, and keeps the row, by which a repeated call finds the club.
 */
async function leaveOrDeleteClub(transaction, clubId, userId) {
  const [club, member] = await transaction.getAll([
    paths.club(clubId),
    paths.clubMember(clubId, userId),
  ]);
  if (!club) return { isClubDeleted: true };
  if (!member) return { isClubDeleted: false };

  if (await isSoleAdmin(transaction, member)) {
    const [successor] = await transaction.query(
      accountQueryShapes.longestStandingMember({ clubId }),
    );
    if (!successor) {
      transaction.delete(paths.club(clubId));
      return { isClubDeleted: true };
    }
    transaction.update(paths.clubMember(clubId, successor.userId), { role: 'admin' });
  }
  await deleteClubMember(transaction, member);
  return { isClubDeleted: false };
}

export function deleteClubMemberships(dependencies, userId) {
  const shape = accountQueryShapes.clubMemberships({ userId, limit: PAGE_SIZE });
  return forEachDocument(dependencies.db, shape, async ({ clubId }) => {
    const { isClubDeleted } = await runTransaction(dependencies, (transaction) =>
      leaveOrDeleteClub(transaction, clubId, userId),
    );
    if (isClubDeleted) await deleteClubData(dependencies, clubId);
  });
}

export function clearClubCreator(dependencies, userId) {
  const shape = accountQueryShapes.createdClubs({ userId, limit: PAGE_SIZE });
  return drainQuery(dependencies, shape, (transaction, { id }) =>
    transaction.update(paths.club(id), { createdBy: null }),
  );
}
