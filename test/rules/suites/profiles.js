import { deleteField, serverTimestamp } from 'firebase/firestore';
import { CITIES } from 'kiezrun-functions/domain/cities';
import { LIMITS } from 'kiezrun-functions/domain/limits';
import { buildProfile, PAST_DATE } from '../support/documents';
import { resetDocuments, SIGNED_OUT } from '../support/environment';
import { ALLOWED, DENIED, tryGet, tryQuery, trySet, tryUpdate } from '../support/requests';

const PATH = 'profiles/anna';

function buildPhotoUrl(length) {
  return 'data:image/jpeg;base64,'.padEnd(length, 'A');
}

function getLongestCityValue(field) {
  return CITIES.map((city) => city[field]).sort((a, b) => b.length - a.length)[0];
}

const VALID_CHANGES = [
  ['the shortest name', { displayName: 'a'.repeat(LIMITS.displayName.min) }],
  ['the longest name', { displayName: 'a'.repeat(LIMITS.displayName.max) }],
  ['a name with emoji and right-to-left text', { displayName: '🏃 رنا' }],
  ['the longest home city', { homeCity: 'a'.repeat(LIMITS.cityName.max) }],
  ['the longest bundled city name', { homeCity: getLongestCityValue('name') }],
  ['the longest bundled city id', { homeCityId: getLongestCityValue('id') }],
  ['the largest photo', { photoUrl: buildPhotoUrl(LIMITS.photoUrl.max) }],
  ['no photo field', { photoUrl: deleteField() }],
  ['the fastest pace', { paceMinSecPerKm: LIMITS.paceSec.min }],
  ['the slowest pace', { paceMinSecPerKm: LIMITS.paceSec.max }],
  ['a null pace', { paceMinSecPerKm: null }],
  ['a search opt-out', { isSearchable: false }],
];

const INVALID_CHANGES = [
  ['a role field', { role: 'admin' }],
  ['a paid feature field', { isPremium: true }],
  ['no name', { displayName: deleteField() }],
  ['a name that is too short', { displayName: 'a'.repeat(LIMITS.displayName.min - 1) }],
  ['a name that is too long', { displayName: 'a'.repeat(LIMITS.displayName.max + 1) }],
  ['a name of spaces', { displayName: '    ' }],
  ['a numeric name', { displayName: 1234 }],
  ['an empty home city', { homeCity: '' }],
  ['a home city that is too long', { homeCity: 'a'.repeat(LIMITS.cityName.max + 1) }],
  ['a city id that is not a slug', { homeCityId: 'Berlin Mitte' }],
  ['a city id that is too long', { homeCityId: 'a'.repeat(61) }],
  ['a remote photo', { photoUrl: 'https://example.com/photo.jpg' }],
  ['an SVG photo', { photoUrl: 'data:image/svg+xml;base64,AAAA' }],
  ['a photo that is too large', { photoUrl: buildPhotoUrl(LIMITS.photoUrl.max + 1) }],
  ['a pace that is too fast', { paceMinSecPerKm: LIMITS.paceSec.min - 1 }],
  ['a pace that is too slow', { paceMinSecPerKm: LIMITS.paceSec.max + 1 }],
  ['a fractional pace', { paceMinSecPerKm: 330.5 }],
  ['a search flag that is not a boolean', { isSearchable: 'no' }],
  ['a new createdAt', { createdAt: serverTimestamp() }],
];

export function describeProfiles() {
  beforeEach(() => resetDocuments({ [PATH]: buildProfile({ createdAt: PAST_DATE }) }));

  test('a signed-in user gets any profile', async () => {
    expect(await tryGet('ben', PATH)).toBe(ALLOWED);
  });

  test('a signed-out user gets no profile', async () => {
    expect(await tryGet(SIGNED_OUT, PATH)).toBe(DENIED);
  });

  test('nobody lists profiles', async () => {
    expect(await tryQuery('anna', { path: 'profiles' })).toBe(DENIED);
  });

  test('a user creates their own profile', async () => {
    expect(await trySet('ben', 'profiles/ben', buildProfile())).toBe(ALLOWED);
  });

  test.each(['anna', SIGNED_OUT])("%s cannot create another user's profile", async (userId) => {
    expect(await trySet(userId, 'profiles/ben', buildProfile())).toBe(DENIED);
  });

  test.each([
    ['an extra field', { role: 'admin' }],
    ['a backdated createdAt', { createdAt: PAST_DATE }],
  ])('a new profile with %s is denied', async (_name, fields) => {
    expect(await trySet('ben', 'profiles/ben', buildProfile(fields))).toBe(DENIED);
  });

  test.each(['ben', SIGNED_OUT])("%s cannot update another user's profile", async (userId) => {
    expect(await tryUpdate(userId, PATH, { displayName: 'Ben' })).toBe(DENIED);
  });

  test.each(VALID_CHANGES)('an update with %s is allowed', async (_name, fields) => {
    expect(await tryUpdate('anna', PATH, fields)).toBe(ALLOWED);
  });

  test.each(INVALID_CHANGES)('an update with %s is denied', async (_name, fields) => {
    expect(await tryUpdate('anna', PATH, fields)).toBe(DENIED);
  });
}
