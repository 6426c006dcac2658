// Builders for stored documents. Each holds the fields that the rules or the queries read.
import { serverTimestamp } from 'firebase/firestore';

export const PAST_DATE = new Date('2020-03-01T10:00:00Z');
const START_DATE = new Date('2020-03-02T17:30:00Z');

export function buildProfile(overrides) {
  return {
    displayName: 'Anna Müller',
    photoUrl: null,
    homeCity: 'Berlin',
    paceMinSecPerKm: 330,
    createdAt: serverTimestamp(),
    ...overrides,
  };
}

export function buildPushSettings(userId, overrides) {
  return {
    userId,
    runs: true,
    messages: true,
    friends: false,
    isPermissionGranted: true,
    deviceTokens: ['device-token'],
    ...overrides,
  };
}

export function buildNotification() {
  return {
    category: 'friends',
    title: 'Friend request',
    body: 'Ben wants to be friends.',
    path: 'friends',
    actorId: 'ben',
    createdAt: PAST_DATE,
    readAt: null,
  };
}

export function buildRun(overrides) {
  return {
    hostId: 'host',
    visibility: 'open',
    status: 'scheduled',
    startsAt: START_DATE,
    distanceKm: 10,
    paceFromSec: 330,
    paceToSec: 360,
    cityId: 'berlin',
    clubId: 'club',
    seriesId: 'series',
    ...overrides,
  };
}

export function buildMessage(overrides) {
  return { body: 'See you at the gate', kind: 'user', sentAt: serverTimestamp(), ...overrides };
}

/** Returns the `{ [path]: data }` entries of a run's participations, given each user's state. */
export function buildParticipations(runId, statesByUserId) {
  return Object.fromEntries(
    Object.entries(statesByUserId).map(([userId, state]) => [
      `participations/${runId}_${userId}`,
      { runId, userId, state, startsAt: START_DATE, paceSec: 330, updatedAt: PAST_DATE },
    ]),
  );
}

/** Returns the `{ [path]: data }` entry of one club member. */
export function buildClubMember(clubId, userId, { role = 'member', state = 'active' } = {}) {
  return {
    [`clubMembers/${clubId}_${userId}`]: { clubId, userId, role, state, createdAt: PAST_DATE },
  };
}
