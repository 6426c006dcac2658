import { paths } from '../core/paths.js';
import { createNotAllowedRefusal, createRefusal } from '../core/refusal.js';
import { filterUnblockedUserIds, getActiveProfile, requireCallerProfile } from '../core/users.js';
import { notifications } from '../push/notifications.js';
import {
  assertBelowMembershipLimit,
  assertNotLastAdmin,
  getAdminIds,
  requireAdministeredClub,
  requireClub,
} from './clubChecks.js';
import { deleteClubMember, insertClubMember } from './clubMembers.js';

function assertMemberState(member, userId, expectedState) {
  if (member?.state !== expectedState) {
    throw createRefusal('invalid_transition', `Member ${userId} is not in state ${expectedState}.`);
  }
}

/** A block refuses the request only if it leaves no admin who could answer it. */
export async function requestClubMembership(transaction, callerId, { clubId }) {
  const club = await requireClub(transaction, clubId);
  const member = await transaction.get(paths.clubMember(clubId, callerId));
  if (member?.state === 'declined') throw createNotAllowedRefusal();
  if (member) return;

  const profile = await requireCallerProfile(transaction, callerId);
  const adminIds = await getAdminIds(transaction, clubId);
  const unblockedAdminIds = await filterUnblockedUserIds(transaction, callerId, adminIds);
  if (unblockedAdminIds.length === 0) throw createNotAllowedRefusal();
  await assertBelowMembershipLimit(transaction, callerId);

  insertClubMember(transaction, { clubId, userId: callerId, role: 'member', state: 'requested' });
  transaction.notify(unblockedAdminIds, notifications.clubRequested(club, profile));
}

export async function respondToClubRequest(transaction, callerId, { clubId, userId, isApproved }) {
  const club = await requireAdministeredClub(transaction, clubId, callerId);
  const member = await transaction.get(paths.clubMember(clubId, userId));
  const state = isApproved ? 'active' : 'declined';
  if (member?.state === state) return;
  assertMemberState(member, userId, 'requested');

  // Rewriting the row makes createdAt the start of the membership, not of the request.
  insertClubMember(transaction, { clubId, userId, role: 'member', state });
  if (isApproved) {
    transaction.update(paths.club(clubId), { memberCount: club.memberCount + 1 });
    transaction.notify([userId], notifications.clubApproved(club, callerId));
  }
}

export async function setClubRole(transaction, callerId, { clubId, userId, role }) {
  await requireAdministeredClub(transaction, clubId, callerId);
  const member = await transaction.get(paths.clubMember(clubId, userId));
  assertMemberState(member, userId, 'active');
  if (member.role === role) return;
  if (role === 'admin' && !(await getActiveProfile(transaction, userId))) {
    throw createRefusal('user_not_found', `User ${userId} has no profile.`);
  }
  await assertNotLastAdmin(transaction, member);
  transaction.update(paths.clubMember(clubId, userId), { role });
}

/** A declined row stays, since it is what stops the user from asking again. */
async function endMembership(transaction, clubId, userId) {
  const member = await transaction.get(paths.clubMember(clubId, userId));
  if (!member || member.state === 'declined') return;
  await assertNotLastAdmin(transaction, member);
  await deleteClubMember(transaction, member);
}

export async function leaveClub(transaction, callerId, { clubId }) {
  await endMembership(transaction, clubId, callerId);
}

export async function removeClubMember(transaction, callerId, { clubId, userId }) {
  await requireAdministeredClub(transaction, clubId, callerId);
  await endMembership(transaction, clubId, userId);
}
