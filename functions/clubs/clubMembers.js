import { Timestamp } from 'firebase-admin/firestore';

import { paths } from '../core/paths.js';

export function insertClubMember(transaction, { clubId, userId, role, state }) {
  const createdAt = Timestamp.fromMillis(transaction.now);
  transaction.set(paths.clubMember(clubId, userId), { clubId, userId, role, state, createdAt });
}

/** Deletes the row `member` and corrects `memberCount`. The caller checks for a remaining admin. */
export async function deleteClubMember(transaction, { clubId, userId, state }) {
  transaction.delete(paths.clubMember(clubId, userId));
  const club = await transaction.get(paths.club(clubId));
  if (club && state === 'active') {
    transaction.update(paths.club(clubId), { memberCount: club.memberCount - 1 });
  }
}
