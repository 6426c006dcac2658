import { MEETING_POINT } from '../../support/builders.js';
import { TestServer } from '../../support/testServer.js';
import { resetAuthUser } from '../../support/userActions.js';
import { createAccountWithAllData, USER_ID } from './accountFixture.js';

const server = new TestServer();
let ids;
let exported;

beforeAll(async () => {
  ids = await createAccountWithAllData(server);
  exported = await server.call(USER_ID, 'exportAccountData');
}, 60_000);

afterAll(() => server.close());

test('it has the sign-in email and the profile', () => {
  expect(exported.signIn.email).toBe(`${USER_ID}@example.com`);
  expect(exported.profile.displayName).toBe('Zorana Ilic');
});

test('it has every kind of row that the user owns', async () => {
  const notifications = await server.listDocuments(`profiles/${USER_ID}/notifications`);
  const rowCounts = Object.entries(exported)
    .filter(([, value]) => Array.isArray(value))
    .map(([name, rows]) => [name, rows.length]);
  expect(Object.fromEntries(rowCounts)).toEqual({
    hostedRuns: 8,
    hostedSeries: 1,
    participations: 14,
    friendships: 4,
    createdClubs: 2,
    clubMemberships: 4,
    messages: 4,
    conversationStates: 1,
    notifications: notifications.length,
    blocks: 1,
    reports: 1,
  });
});

test("it has the hidden meeting point of the user's own run", () => {
  const run = exported.hostedRuns.find(({ id }) => id === ids.requestRunId);
  expect(run.meeting.meetAddress).toBe("Zorana's door");
});

test('instants are ISO 8601 strings', () => {
  expect(exported.profile.createdAt).toBe('2027-02-01T08:00:00.000Z');
});

test('it survives JSON encoding unchanged', () => {
  expect(JSON.parse(JSON.stringify(exported))).toStrictEqual(exported);
});

test.each([
  ['message in a direct chat', 'Private words'],
  ['message in a run chat', 'Looking forward'],
  ['meeting point', MEETING_POINT.meetAddress],
  ['run', 'Tuesday tempo'],
  ['name in a notification', 'wants to be your friend'],
])("it has no other user's %s", (_name, text) => {
  expect(JSON.stringify(exported)).not.toContain(text);
});

test("it has the user's own report without the copy of its target", () => {
  expect(exported.reports).toEqual([
    {
      id: ids.filedReportId,
      targetType: 'user',
      reason: 'spam',
      details: '',
      createdAt: expect.any(String),
    },
  ]);
});

test('a user without a profile gets an export too', async () => {
  await resetAuthUser(server.auth, 'newcomer');
  expect(await server.call('newcomer', 'exportAccountData')).toMatchObject({
    profile: null,
    messages: [],
  });
});
