import { syncProfileSearch } from '../../../functions/friends/profileSearch.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['searcher']);

function fireTrigger(userId) {
  return syncProfileSearch(server.dependencies, { userId });
}

async function createIndexedUser(userId, displayName, overrides) {
  await server.createUsers([userId], { displayName, ...overrides });
  await fireTrigger(userId);
}

async function searchNames(searchQuery) {
  const { profiles } = await server.call('searcher', 'searchProfiles', { searchQuery });
  return profiles.map(({ displayName }) => displayName);
}

test.each(['muller', 'mueller', 'MÜLLER', 'an', 'müll ann', 'anna an'])(
  '"%s" finds Anna Müller',
  async (searchQuery) => {
    await createIndexedUser('anna', 'Anna Müller');

    expect(await searchNames(searchQuery)).toEqual(['Anna Müller']);
  },
);

test.each(['ller', 'anna b', 'anna müller x', '!!'])('"%s" finds nobody', async (searchQuery) => {
  await createIndexedUser('anna', 'Anna Müller');

  expect(await searchNames(searchQuery)).toEqual([]);
});

test('a result holds only the public profile fields', async () => {
  await createIndexedUser('anna', 'Anna', { paceMinSecPerKm: 330 });

  expect(await server.call('searcher', 'searchProfiles', { searchQuery: 'anna' })).toEqual({
    profiles: [
      { id: 'anna', displayName: 'Anna', photoUrl: null, homeCity: 'Berlin', paceMinSecPerKm: 330 },
    ],
  });
});

test('among many namesakes, 20 are returned and a second word finds the one', async () => {
  const userIds = Array.from({ length: 35 }, (_, index) => `anna${index}`);
  await Promise.all(userIds.map((userId) => createIndexedUser(userId, 'Anna Berg')));
  await createIndexedUser('zimmermann', 'Anna Zimmermann');

  expect(await searchNames('anna')).toHaveLength(20);
  expect(await searchNames('anna z')).toEqual(['Anna Zimmermann']);
});

test('the caller does not find themselves', async () => {
  await fireTrigger('searcher');

  expect(await searchNames('searcher')).toEqual([]);
});

test('one character is refused', async () => {
  await expect(searchNames(' a ')).rejects.toMatchObject({ details: { reason: 'invalid_input' } });
});

test('opting out applies before the trigger fires', async () => {
  await createIndexedUser('anna', 'Anna');

  await server.db.doc('profiles/anna').update({ isSearchable: false });

  expect(await searchNames('anna')).toEqual([]);
});

test('opting out deletes the search entry', async () => {
  await createIndexedUser('anna', 'Anna');

  await createIndexedUser('anna', 'Anna', { isSearchable: false });

  expect(await server.getDocument('profileSearch/anna')).toBeNull();
});

test('a late or repeated trigger indexes the current name', async () => {
  await createIndexedUser('anna', 'Anna');
  await createIndexedUser('anna', 'Jo');

  await fireTrigger('anna');

  expect(await server.getDocument('profileSearch/anna')).toMatchObject({ prefixes: ['j', 'jo'] });
});

test('a late trigger does not index a deleted account', async () => {
  await server.createUsers(['anna']);
  await server.db.doc('deletedUsers/anna').set({});

  await fireTrigger('anna');

  expect(await server.getDocument('profileSearch/anna')).toBeNull();
});
