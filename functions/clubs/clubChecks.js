import { paths } from '../core/paths.js';
import { queryShapes } from '../core/queryShapes.js';
import { createRefusal } from '../core/refusal.js';
import { LIMITS } from '../domain/limits.js';

export function isActiveAdmin(member) {
  return member?.role === 'admin' && member.state === 'active';
}

export function createNotAdminRefusal(clubId, userId) {
  return createRefusal('not_admin', `User ${userId} is not an admin of club ${clubId}.`);
}

export async function requireClub(reader, clubId) {
  const club = await reader.get(paths.club(clubId));
  if (!club) throw createRefusal('club_not_found', `Club ${clubId} does not exist.`);
  return club;
}

export async function canAdministerClub(reader, clubId, userId) {
  const [club, member] = await reader.getAll([
    paths.club(clubId),
    paths.clubMember(clubId, userId),
  ]);
  return club !== null && isActiveAdmin(member);
}

export async function requireAdministeredClub(reader, clubId, userId) {
  const club = await requireClub(reader, clubId);
  if (!(await canAdministerClub(reader, clubId, userId))) {
    throw createNotAdminRefusal(clubId, userId);
  }
  return club;
}

export async function getAdminIds(reader, clubId) {
  const admins = await reader.query(queryShapes.clubMembersInRole({ clubId, role: 'admin' }));
  return admins.map(({ userId }) => userId);
}

export async function assertNotLastAdmin(reader, member) {
  if (!isActiveAdmin(member)) return;
  const { clubId, userId } = member;
  if ((await getAdminIds(reader, clubId)).length === 1) {
    throw createRefusal('last_admin', `User ${userId} is the last admin of club ${clubId}.`);
  }
}

export async function assertBelowMembershipLimit(reader, userId) {
  const limit = LIMITS.clubMemberships.max;
  const memberships = await reader.query(queryShapes.userClubMemberships({ userId, limit }));
  if (memberships.length >= limit) {
    throw createRefusal('club_limit', `User ${userId} has ${limit} memberships and requests.`);
  }
}
