// What holds for the whole database between any two calls. Each check yields
// `[description, actual, expected]`.
import { isDeepStrictEqual } from 'node:util';

import { paths } from '../../../functions/core/paths.js';
import { ACTIVE_STATES, isMeetingPointHidden } from '../../../functions/domain/participation.js';
import {
  findMatchingPaths,
  getSortedUserIds,
  listCollection,
  listFriendIds,
  listParticipations,
} from './database.js';

function isUpcoming(run, now) {
  return run.status === 'scheduled' && run.startsAt.toMillis() > now;
}

function* checkRunCounts(dump) {
  for (const run of listCollection(dump, 'runs')) {
    const goingIds = getSortedUserIds(listParticipations(dump, run.id, 'going'));
    const memberIds = [...dump[paths.conversation(run.id)].memberIds].sort();
    yield [`run ${run.id} is overbooked`, goingIds.length > (run.capacity ?? Infinity), false];
    yield [`goingCount of run ${run.id}`, run.goingCount, goingIds.length];
    yield [`chat members of run ${run.id}`, memberIds, goingIds];
    if (run.hostId === null) continue;

    const hostRow = dump[paths.participation(run.id, run.hostId)];
    const requestCount = listParticipations(dump, run.id, 'requested').length;
    yield [`host's state in run ${run.id}`, hostRow?.state, 'going'];
    yield [`requestCount of run ${run.id}`, hostRow?.requestCount, requestCount];
  }
}

function* checkWaitingUsers(dump, now) {
  for (const run of listCollection(dump, 'runs')) {
    const waitlist = listParticipations(dump, run.id, 'waitlisted');
    const positions = waitlist.map((row) => row.waitlistPosition).sort((a, b) => a - b);
    const expectedPositions = waitlist.map((_, index) => index + 1);
    yield [`waitlistCount of run ${run.id}`, run.waitlistCount, waitlist.length];
    yield [`waitlist positions of run ${run.id}`, positions, expectedPositions];
    if (!isUpcoming(run, now)) continue;

    if (waitlist.length > 0) {
      yield [`goingCount of run ${run.id} with a waitlist`, run.goingCount, run.capacity];
      yield [
        `run ${run.id} with a waitlist is hidden`,
        isMeetingPointHidden(run.visibility),
        false,
      ];
    }
    if (listParticipations(dump, run.id, 'requested').length > 0) {
      yield [`visibility of run ${run.id} with requests`, run.visibility, 'request'];
    }
  }
}

function* checkRunCopies(dump) {
  for (const run of listCollection(dump, 'runs')) {
    const meeting = dump[paths.meeting(run.id)] ?? null;
    const expectedPoint = isMeetingPointHidden(run.visibility) ? null : meeting;
    yield [`publicMeetingPoint of run ${run.id}`, run.publicMeetingPoint, expectedPoint];
    if (run.clubId) yield [`club of run ${run.id} exists`, paths.club(run.clubId) in dump, true];
  }
  for (const row of listCollection(dump, 'participations')) {
    yield [
      `startsAt of participation ${row.id}`,
      row.startsAt,
      dump[paths.run(row.runId)].startsAt,
    ];
  }
}

function* checkFriends(dump) {
  for (const { id: userId } of listCollection(dump, 'profiles')) {
    const storedIds = [...(dump[paths.friendList(userId)]?.friendIds ?? [])].sort();
    yield [`friend list of ${userId}`, storedIds, listFriendIds(dump, userId)];
  }
  for (const { id, state } of listCollection(dump, 'friendships')) {
    if (state !== 'accepted') continue;
    yield [`direct conversation ${id} exists`, paths.conversation(id) in dump, true];
  }
  for (const { id, kind, isReadOnly } of listCollection(dump, 'conversations')) {
    const isAccepted = dump[`friendships/${id}`]?.state === 'accepted';
    yield [`isReadOnly of conversation ${id}`, isReadOnly, kind === 'direct' && !isAccepted];
  }
  for (const { id, hostId, inviteeIds } of listCollection(dump, 'runSeries')) {
    const friendIds = listFriendIds(dump, hostId);
    const strangerIds = inviteeIds.filter((userId) => !friendIds.includes(userId));
    yield [`invitees of series ${id} who are not friends`, strangerIds, []];
  }
}

function* checkBlocks(dump, now) {
  const hasBlock = (userIdA, userIdB) =>
    paths.block(userIdA, userIdB) in dump || paths.block(userIdB, userIdA) in dump;

  for (const { id, requesterId, addresseeId, state } of listCollection(dump, 'friendships')) {
    if (state === 'declined') continue;
    yield [`friendship ${id} has a block`, hasBlock(requesterId, addresseeId), false];
  }
  for (const { id, runId, userId, state } of listCollection(dump, 'participations')) {
    const run = dump[paths.run(runId)];
    if (!ACTIVE_STATES.includes(state) || !isUpcoming(run, now)) continue;
    yield [`participation ${id} has a block with its host`, hasBlock(userId, run.hostId), false];
  }
}

function* checkClubs(dump) {
  const members = listCollection(dump, 'clubMembers');
  for (const club of listCollection(dump, 'clubs')) {
    const activeRows = members.filter((row) => row.clubId === club.id && row.state === 'active');
    yield [`memberCount of club ${club.id}`, club.memberCount, activeRows.length];
    yield [`club ${club.id} has an admin`, activeRows.some(({ role }) => role === 'admin'), true];
  }
  for (const { id, clubId } of members) {
    yield [`club of member ${id} exists`, paths.club(clubId) in dump, true];
  }
}

function* checkConversations(dump) {
  for (const { id, latestMessage, pinnedMessageId } of listCollection(dump, 'conversations')) {
    for (const messageId of [latestMessage?.id, pinnedMessageId].filter(Boolean)) {
      yield [
        `message ${messageId} of chat ${id} exists`,
        paths.message(id, messageId) in dump,
        true,
      ];
    }
  }
}

function* checkDeletedUsers(dump) {
  const isOpenReport = (path) => path.startsWith('reports/') && dump[path].status === 'open';
  for (const { id: userId } of listCollection(dump, 'deletedUsers')) {
    const foundPaths = findMatchingPaths(dump, new RegExp(userId)).filter(
      (path) => !isOpenReport(path),
    );
    yield [`documents that name deleted user ${userId}`, foundPaths, [paths.deletedUser(userId)]];
  }
}

const CHECKS = [
  checkRunCounts,
  checkWaitingUsers,
  checkRunCopies,
  checkFriends,
  checkBlocks,
  checkClubs,
  checkConversations,
  checkDeletedUsers,
];

/** Returns one line per violation in `dump`, the result of `dumpDatabase`, at the time `now`. */
export function findInvariantViolations(dump, now) {
  // The round trip gives both sides plain prototypes, which Jest's sandbox otherwise mixes.
  const normalizeValue = (value) => JSON.parse(JSON.stringify([value]));
  return CHECKS.flatMap((check) => [...check(dump, now)])
    .filter(([, actual, expected]) => {
      return !isDeepStrictEqual(normalizeValue(actual), normalizeValue(expected));
    })
    .map(
      ([description, actual, expected]) =>
        `${description}: ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
    );
}
