import { randomUUID } from 'node:crypto';

import { buildClub, buildRun } from '../support/builders.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer(['host', 'ben', 'cem']);

// Each scenario prepares the database, and returns the ids that its calls need.
const SCENARIOS = {
  empty: async () => ({}),
  attendedSeries: async () => {
    const { runId } = await server.createSeries('host', '2027-02-16', { capacity: 2 });
    await server.joinRun(runId, ['ben']);
    return { runId };
  },
  openRun: async () => ({ runId: await server.createRun('host') }),
  requestedRun: async () => {
    const runId = await server.createRun('host', { visibility: 'request' });
    await server.joinRun(runId, ['ben']);
    return { runId };
  },
  invitedSeries: async () => {
    await server.createFriendships('host', ['ben', 'cem']);
    const { runId } = await server.createSeries('host', '2027-02-09', { visibility: 'private' });
    await server.call('host', 'inviteFriends', { runId, userIds: ['ben'] });
    return { runId };
  },
  friendRequest: async () => {
    await server.call('ben', 'sendFriendRequest', { userId: 'host' });
    return { userId: 'ben' };
  },
  friendship: async () => {
    await server.createFriendships('host', ['ben']);
    return { userId: 'ben' };
  },
  club: async () => ({ clubId: await server.createClub('host', ['ben']) }),
  requestedClub: async () => {
    const clubId = await server.createClub('host');
    await server.call('ben', 'requestClubMembership', { clubId });
    return { clubId, userId: 'ben' };
  },
};

function buildSeriesEdit(changedFields) {
  return { seriesScope: 'following', changedFields };
}

test.each([
  ['createRun', 'empty', 'host', buildRun({ repeatUntilDate: '2027-02-16' })],
  ['updateRun', 'attendedSeries', 'host', buildSeriesEdit({ localDate: '2027-02-03' })],
  ['updateRun', 'attendedSeries', 'host', buildSeriesEdit({ repeatUntilDate: '2027-02-09' })],
  ['updateRun', 'openRun', 'host', buildSeriesEdit({ repeatUntilDate: '2027-02-09' })],
  ['cancelRun', 'attendedSeries', 'host', { seriesScope: 'following' }],
  ['joinRun', 'openRun', 'ben', {}],
  ['joinRun', 'requestedRun', 'cem', {}],
  ['joinWaitlist', 'attendedSeries', 'cem', {}],
  ['leaveRun', 'attendedSeries', 'ben', {}],
  ['setParticipationPace', 'attendedSeries', 'ben', { paceSec: 400 }],
  ['removeAttendee', 'attendedSeries', 'host', { userId: 'ben' }],
  ['postAnnouncement', 'attendedSeries', 'host', { messageId: randomUUID(), body: 'Hello' }],
  ['respondToJoinRequest', 'requestedRun', 'host', { userId: 'ben', isApproved: true }],
  ['respondToJoinRequest', 'requestedRun', 'host', { userId: 'ben', isApproved: false }],
  ['approveAllJoinRequests', 'requestedRun', 'host', {}],
  ['inviteFriends', 'invitedSeries', 'host', { userIds: ['cem'] }],
  ['respondToInvitation', 'invitedSeries', 'ben', { isAccepted: true }],
  ['respondToInvitation', 'invitedSeries', 'ben', { isAccepted: false }],
  ['sendFriendRequest', 'empty', 'host', { userId: 'ben' }],
  ['respondToFriendRequest', 'friendRequest', 'host', { isAccepted: true }],
  ['respondToFriendRequest', 'friendRequest', 'host', { isAccepted: false }],
  ['removeFriend', 'friendship', 'host', {}],
  ['createClub', 'empty', 'host', buildClub()],
  ['requestClubMembership', 'club', 'cem', {}],
  ['respondToClubRequest', 'requestedClub', 'host', { isApproved: true }],
  ['setClubRole', 'club', 'host', { userId: 'ben', role: 'admin' }],
  ['leaveClub', 'club', 'ben', {}],
  ['removeClubMember', 'club', 'host', { userId: 'ben' }],
  ['deleteClub', 'club', 'host', {}],
])('repeating %s (%s, case %#) changes nothing more', async (name, scenario, callerId, fields) => {
  const input = { ...(await SCENARIOS[scenario]()), ...fields };
  await server.call(callerId, name, input);
  const database = await server.dumpDatabase();

  await server.call(callerId, name, input);

  expect(await server.dumpDatabase()).toEqual(database);
});
