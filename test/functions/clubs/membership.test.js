import { randomUUID } from 'node:crypto';

import { LIMITS } from '../../../functions/domain/limits.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer(['admin', 'ben']);

let clubId;

beforeEach(async () => {
  clubId = await server.createClub('admin');
});

function callClub(callerId, name, input = {}) {
  return server.getRefusalReason(callerId, name, { clubId, ...input });
}

async function admitBen() {
  await callClub('ben', 'requestClubMembership');
  await callClub('admin', 'respondToClubRequest', { userId: 'ben', isApproved: true });
}

async function getMemberCount() {
  return (await server.getDocument(`clubs/${clubId}`)).memberCount;
}

test('a request notifies the admins and is not counted', async () => {
  await callClub('ben', 'requestClubMembership');

  expect(await getMemberCount()).toBe(1);
  expect(server.takeSends()).toMatchObject([
    { userId: 'admin', category: 'runs', path: `clubs/${clubId}` },
  ]);
});

test('approval counts and notifies the member', async () => {
  await admitBen();

  expect(await getMemberCount()).toBe(2);
  expect(server.takeRecipientIds()).toEqual(['admin', 'ben']);
});

test('an admin cannot approve a user who did not ask', async () => {
  expect(await callClub('admin', 'respondToClubRequest', { userId: 'ben', isApproved: true })).toBe(
    'invalid_transition',
  );
});

test('a declined user cannot ask again, even after leaving', async () => {
  await callClub('ben', 'requestClubMembership');
  await callClub('admin', 'respondToClubRequest', { userId: 'ben', isApproved: false });
  await callClub('ben', 'leaveClub');

  expect(await callClub('ben', 'requestClubMembership')).toBe('not_allowed');
});

test('withdrawing a request leaves the count unchanged', async () => {
  await callClub('ben', 'requestClubMembership');

  await callClub('ben', 'leaveClub');

  expect(await server.getDocument(`clubMembers/${clubId}_ben`)).toBeNull();
  expect(await getMemberCount()).toBe(1);
});

test.each([
  ['ben', 'leaveClub', {}],
  ['admin', 'removeClubMember', { userId: 'ben' }],
])("%s's %s ends the membership", async (callerId, name, input) => {
  await admitBen();

  await callClub(callerId, name, input);

  expect(await server.getDocument(`clubMembers/${clubId}_ben`)).toBeNull();
  expect(await getMemberCount()).toBe(1);
});

test.each([
  ['leaveClub', {}],
  ['removeClubMember', { userId: 'admin' }],
  ['setClubRole', { userId: 'admin', role: 'member' }],
])("the last admin's own %s is refused", async (name, input) => {
  await admitBen();

  expect(await callClub('admin', name, input)).toBe('last_admin');
});

test('of two admins who leave at once, one stays', async () => {
  await admitBen();
  await callClub('admin', 'setClubRole', { userId: 'ben', role: 'admin' });

  const reasons = await Promise.all(['admin', 'ben'].map((id) => callClub(id, 'leaveClub')));

  expect(new Set(reasons)).toEqual(new Set([null, 'last_admin']));
});

test('a pending user cannot be made an admin', async () => {
  await callClub('ben', 'requestClubMembership');

  expect(await callClub('admin', 'setClubRole', { userId: 'ben', role: 'admin' })).toBe(
    'invalid_transition',
  );
});

test('a missing club is refused', async () => {
  expect(await callClub('ben', 'requestClubMembership', { clubId: randomUUID() })).toBe(
    'club_not_found',
  );
});

test('a user at the membership limit cannot ask', async () => {
  const batch = server.db.batch();
  for (let index = 0; index < LIMITS.clubMemberships.max; index += 1) {
    batch.set(server.db.doc(`clubMembers/${index}_ben`), { userId: 'ben', state: 'active' });
  }
  await batch.commit();

  expect(await callClub('ben', 'requestClubMembership')).toBe('club_limit');
});
