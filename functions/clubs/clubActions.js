import { paths } from '../core/paths.js';
import { consumeRateLimit } from '../core/rateLimits.js';
import { createRefusal } from '../core/refusal.js';
import { requireCallerProfile } from '../core/users.js';
import { DEFAULT_CITY_ID, getCity } from '../domain/cities.js';
import { assertBelowMembershipLimit, requireAdministeredClub } from './clubChecks.js';
import { insertClubMember } from './clubMembers.js';

function buildClubFields({ name, description, city, cityId, areaName }, fallbackCityId) {
  if (cityId !== null && !getCity(cityId)) {
    throw createRefusal('invalid_input', `cityId ${cityId} is unknown.`, { fields: ['cityId'] });
  }
  return { name, description, city, cityId: cityId ?? fallbackCityId, areaName: areaName || null };
}

export async function createClub(transaction, callerId, { clubId, ...fields }) {
  const existingClub = await transaction.get(paths.club(clubId));
  if (existingClub?.createdBy === callerId) return { clubId };
  if (existingClub) throw createRefusal('id_conflict', `clubId ${clubId} is already in use.`);

  const profile = await requireCallerProfile(transaction, callerId);
  await assertBelowMembershipLimit(transaction, callerId);
  await consumeRateLimit(transaction, callerId, 'clubs');
  transaction.set(paths.club(clubId), {
    ...buildClubFields(fields, profile.homeCityId ?? DEFAULT_CITY_ID),
    createdBy: callerId,
    memberCount: 1,
  });
  insertClubMember(transaction, { clubId, userId: callerId, role: 'admin', state: 'active' });
  return { clubId };
}

export async function updateClub(transaction, callerId, { clubId, ...fields }) {
  const club = await requireAdministeredClub(transaction, clubId, callerId);
  transaction.update(paths.club(clubId), buildClubFields(fields, club.cityId));
}
