import { randomUUID } from 'node:crypto';

/** Monday 1 February 2027, 09:00 in Berlin. Every function test starts at this instant. */
export const TEST_START_TIME = '2027-02-01T08:00:00Z';

export const MEETING_POINT = {
  meetLat: 52.540123,
  meetLng: 13.409876,
  meetAddress: 'Oderberger Str. 12',
};

/** The run form's fields: an open run on Tuesday 2 February 2027 at 19:00. */
export function buildRunFields(overrides = {}) {
  return {
    title: 'Tuesday tempo',
    localDate: '2027-02-02',
    localTime: '19:00',
    ...MEETING_POINT,
    distanceKm: 10,
    paceFromSec: 330,
    paceToSec: 360,
    vibe: 'Easy pace, coffee after.',
    visibility: 'open',
    ...overrides,
  };
}

/** The input of `createRun`. */
export function buildRun(overrides = {}) {
  return { runId: randomUUID(), ...buildRunFields(overrides) };
}

/** The input of `createClub`. */
export function buildClub(overrides = {}) {
  return {
    clubId: randomUUID(),
    name: 'Mauerpark Runners',
    description: 'Every Tuesday, all paces.',
    city: 'Berlin',
    ...overrides,
  };
}

export function buildProfile(overrides = {}) {
  return {
    displayName: 'Test Runner',
    photoUrl: null,
    homeCity: 'Berlin',
    homeCityId: 'berlin',
    paceMinSecPerKm: null,
    createdAt: new Date(TEST_START_TIME),
    ...overrides,
  };
}

export function buildPushSettings(userId, overrides = {}) {
  return {
    userId,
    runs: true,
    messages: true,
    friends: true,
    isPermissionGranted: true,
    deviceTokens: [],
    ...overrides,
  };
}
