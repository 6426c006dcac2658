import { randomUUID } from 'node:crypto';

import { paths } from '../../../functions/core/paths.js';
import { syncProfileSearch } from '../../../functions/friends/profileSearch.js';
import { createReport, resetAuthUser, sendMessage } from '../../support/userActions.js';
import { buildRun } from '../../support/builders.js';

export const USER_ID = 'zorana';
export const OTHER_USER_IDS = ['ben', 'cem', 'dora', 'emil', 'finn'];

/** Matches the user's id and name, and every text and meeting point that they entered. */
export const USER_DATA_PATTERN = /zorana|52\.512345|13\.398765/i;

const USER_RUN_FIELDS = {
  title: "Zorana's loop",
  vibe: 'Zorana brings cake',
  meetAddress: "Zorana's door",
  meetLat: 52.512345,
  meetLng: 13.398765,
};

async function createFriendData(server) {
  await server.createFriendships(USER_ID, ['ben']);
  await server.createFriendships('cem', [USER_ID, 'ben']);
  await server.call(USER_ID, 'sendFriendRequest', { userId: 'dora' });
  await server.call('emil', 'sendFriendRequest', { userId: USER_ID });
  await server.call(USER_ID, 'respondToFriendRequest', { userId: 'emil', isAccepted: false });

  const directChatId = `ben_${USER_ID}`;
  await sendMessage(server, directChatId, USER_ID, 'Zorana says hello');
  await sendMessage(server, directChatId, 'ben', 'Private words from Benedikt');
  for (const userId of ['ben', USER_ID]) {
    await server.db.doc(paths.conversationState(userId, directChatId)).set({ isMuted: true });
  }
}

async function createHostedRuns(server) {
  const createRun = (fields) => server.createRun(USER_ID, { ...USER_RUN_FIELDS, ...fields });
  const pastRunId = await createRun({ localDate: '2027-02-01', localTime: '10:00' });
  const startedRunId = await createRun({ localDate: '2027-02-01', localTime: '17:00' });
  const fullRunId = await createRun({ capacity: 2 });
  const requestRunId = await createRun({ visibility: 'request' });
  const { runId: seriesRunId } = await server.call(
    USER_ID,
    'createRun',
    buildRun({ ...USER_RUN_FIELDS, visibility: 'private', repeatUntilDate: '2027-02-16' }),
  );

  for (const runId of [pastRunId, startedRunId, fullRunId]) await server.joinRun(runId, ['ben']);
  await server.joinWaitlist(fullRunId, ['cem']);
  await server.joinRun(requestRunId, ['dora']);
  await server.call(USER_ID, 'inviteFriends', { runId: seriesRunId, userIds: ['cem'] });
  await sendMessage(server, fullRunId, 'ben', 'Looking forward');
  const announcement = { runId: fullRunId, messageId: randomUUID(), body: 'Zorana wears red' };
  await server.call(USER_ID, 'postAnnouncement', announcement);
  return { pastRunId, startedRunId, fullRunId, requestRunId };
}

async function createAttendedRuns(server) {
  const attendedRunId = await server.createRun('ben', { capacity: 2 });
  await server.joinRun(attendedRunId, [USER_ID]);
  await server.joinWaitlist(attendedRunId, ['dora', 'emil']);
  await sendMessage(server, attendedRunId, 'ben', 'Welcome, everyone');
  await sendMessage(server, attendedRunId, USER_ID, 'Zorana is late');

  const waitlistedRunId = await server.createRun('dora', { capacity: 2 });
  await server.joinRun(waitlistedRunId, ['ben']);
  await server.joinWaitlist(waitlistedRunId, [USER_ID, 'cem']);

  const requestedRunId = await server.createRun('dora', { visibility: 'request' });
  await server.joinRun(requestedRunId, [USER_ID]);

  const invitingSeries = buildRun({ visibility: 'private', repeatUntilDate: '2027-02-09' });
  await server.call('cem', 'createRun', invitingSeries);
  await server.call('cem', 'inviteFriends', { runId: invitingSeries.runId, userIds: [USER_ID] });

  const leftRunId = await server.createRun('emil');
  await server.joinRun(leftRunId, [USER_ID]);
  await sendMessage(server, leftRunId, USER_ID, 'Zorana cannot come');
  await server.call(USER_ID, 'leaveRun', { runId: leftRunId });
  return { attendedRunId, leftRunId };
}

async function createClubs(server) {
  const soleAdminClubId = await server.createClub(USER_ID, ['dora', 'ben']);
  const emptyClubId = await server.createClub(USER_ID);
  await server.call('emil', 'requestClubMembership', { clubId: emptyClubId });
  await server.createRun(USER_ID, { ...USER_RUN_FIELDS, clubId: emptyClubId });

  const sharedClubId = await server.createClub('ben', ['dora', USER_ID]);
  await server.call('ben', 'setClubRole', { clubId: sharedClubId, userId: USER_ID, role: 'admin' });
  const requestedClubId = await server.createClub('cem');
  await server.call(USER_ID, 'requestClubMembership', { clubId: requestedClubId });
  return { soleAdminClubId, emptyClubId, sharedClubId };
}

async function createSafetyData(server) {
  await server.call(USER_ID, 'createBlock', { userId: 'finn' });
  await server.call('finn', 'createBlock', { userId: USER_ID });
  return {
    filedReportId: await createReport(server, USER_ID, { targetType: 'user', targetId: 'finn' }),
    receivedReportId: await createReport(server, 'finn', { targetType: 'user', targetId: USER_ID }),
  };
}

/** Gives USER_ID every kind of data, through the real handlers. Returns the ids that it created. */
export async function createAccountWithAllData(server) {
  await server.reset();
  await server.createUsers(OTHER_USER_IDS);
  await server.createUsers([USER_ID], { displayName: 'Zorana Ilic' });
  await resetAuthUser(server.auth, USER_ID);
  await syncProfileSearch(server.dependencies, { userId: USER_ID });
  await createFriendData(server);
  const ids = {
    ...(await createHostedRuns(server)),
    ...(await createAttendedRuns(server)),
    ...(await createClubs(server)),
    ...(await createSafetyData(server)),
  };
  server.setTime('2027-02-01T16:30:00Z');
  server.takeSends();
  return ids;
}
