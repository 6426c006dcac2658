/** @jest-environment ./test/unit/utils/timezoneEnvironment.cjs */
/* global setPhoneTimezone */
import {
  formatAddress,
  formatArea,
  formatDuration,
  formatPinTime,
  formatRunStart,
  formatShareText,
  getRunBadge,
  isRunEditable,
  isRunUpcoming,
} from '../../../utils/runText';
import { buildStoredRun, HOUR_MS, NOW } from '../../fakes/documents';

describe('the start of a run', () => {
  const run = buildStoredRun({ localDate: '2027-03-16', localTime: '19:00' });

  test('names no zone on a phone in Berlin', () => {
    expect(formatRunStart(run, NOW)).toBe('Tue 16 Mar, 19:00');
  });

  test('is shown in Berlin time on a phone in New York', () => {
    setPhoneTimezone('America/New_York');
    expect(formatRunStart(run, NOW)).toBe('Tue 16 Mar, 19:00 Berlin time');
  });

  test('is "Today" by the date in Berlin, not that of the phone', () => {
    setPhoneTimezone('America/New_York');
    expect(formatRunStart(run, Date.parse('2027-03-15T21:00-04:00'))).toMatch(/^Today/);
  });

  test.each([
    ['2027-02-01', 'Today 19:00'],
    ['2027-02-07', 'Sun 19:00'],
    ['2027-02-08', '8 Feb 19:00'],
  ])('on %s reads %p on a pin', (localDate, expectedText) => {
    expect(formatPinTime(buildStoredRun({ localDate }), NOW)).toBe(expectedText);
  });
});

describe('the life of a run', () => {
  const run = buildStoredRun();

  test('editing closes at the start', () => {
    expect(isRunEditable(run, run.startsAt - 1)).toBe(true);
    expect(isRunEditable(run, run.startsAt)).toBe(false);
  });

  test('a run ends three hours after its start, whatever its stored status', () => {
    expect(isRunUpcoming(run, run.startsAt + 3 * HOUR_MS - 1)).toBe(true);
    expect(isRunUpcoming(run, run.startsAt + 3 * HOUR_MS)).toBe(false);
  });
});

describe('the location of a run', () => {
  test.each(['open', 'request', 'friends', 'private'])(
    'the share text of a run with visibility %s names only the area',
    (visibility) => {
      expect(formatShareText(buildStoredRun({ visibility }), 'https://kiezrun.test/r')).toBe(
        'Tuesday tempo\nTue 2 Feb, 19:00 · Prenzlauer Berg\n10 km · 5:30–6:00 /km\nhttps://kiezrun.test/r',
      );
    },
  );

  test('a hidden meeting point is described as approximate', () => {
    expect(formatArea(buildStoredRun({ visibility: 'request' }))).toBe('Around Prenzlauer Berg');
  });

  test('an empty address falls back to the area', () => {
    expect(formatAddress(buildStoredRun(), { meetAddress: '' })).toBe('Pin in Prenzlauer Berg');
  });
});

test.each([
  [1, 'about 5 min'],
  [10.4, 'about 1 h'],
  [21.1, 'about 2 h'],
  [14, 'about 1 h 20 min'],
])('%p km at 5:45 takes %p', (distanceKm, expectedText) => {
  expect(formatDuration(buildStoredRun({ distanceKm }))).toBe(expectedText);
});

test.each([
  ['Cancelled', { status: 'cancelled' }, { state: 'going' }],
  ['Finished', { startsAt: NOW - 3 * HOUR_MS }, { state: 'going' }],
  ['Started', { startsAt: NOW }, { state: 'going' }],
  ['2 requests', {}, { state: 'going', role: 'host', requestCount: 2 }],
  ['Hosting', {}, { state: 'going', role: 'host', requestCount: 0 }],
  ['Going', { capacity: 2, goingCount: 2 }, { state: 'going' }],
  ['Pending', {}, { state: 'requested' }],
  ['Invited', {}, { state: 'invited' }],
  ['Waitlist', {}, { state: 'waitlisted' }],
  ['Full', { capacity: 2, goingCount: 2 }, undefined],
  ['1 spot left', { capacity: 2 }, undefined],
  ['Your pace', {}, undefined],
  [undefined, { paceToSec: 344 }, undefined],
])('the badge is %p for the run %j and participation %j', (text, overrides, participation) => {
  const run = buildStoredRun(overrides);
  expect(getRunBadge({ run, participation, typicalPaceSec: 345, now: NOW })?.text).toBe(text);
});
