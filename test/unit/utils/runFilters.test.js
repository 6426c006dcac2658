/** @jest-environment ./test/unit/utils/timezoneEnvironment.cjs */
/* global setPhoneTimezone */
import {
  formatFilterRange,
  getPeriodEnd,
  matchesFilters,
  NO_FILTERS,
  RANGE_FILTERS,
} from '../../../utils/runFilters';
import { buildStoredRun, NOW } from '../../fakes/documents';

const matchesRun = (overrides, filters) =>
  matchesFilters(buildStoredRun(overrides), { ...NO_FILTERS, ...filters }, NOW);

test.each([
  ['today', 'Europe/Berlin', '2027-02-01T23:59+01:00', '2027-02-02T00:00+01:00'],
  ['today', 'Europe/Berlin', '2027-02-02T00:00+01:00', '2027-02-03T00:00+01:00'],
  ['today', 'Europe/Berlin', '2027-03-28T01:00+01:00', '2027-03-29T00:00+02:00'],
  ['today', 'America/New_York', '2027-02-02T00:30+01:00', '2027-02-02T00:00-05:00'],
  ['week', 'Europe/Berlin', '2027-02-01T00:00+01:00', '2027-02-08T00:00+01:00'],
  ['week', 'Europe/Berlin', '2027-02-07T23:59+01:00', '2027-02-08T00:00+01:00'],
  ['week', 'Europe/Berlin', '2027-10-27T12:00+02:00', '2027-11-01T00:00+01:00'],
  ['week', 'Pacific/Auckland', '2027-02-07T18:00+01:00', '2027-02-15T00:00+13:00'],
])('period %s on a phone in %s at %s ends at %s', (period, timezone, now, expectedEnd) => {
  setPhoneTimezone(timezone);
  expect(getPeriodEnd(period, Date.parse(now))).toBe(Date.parse(expectedEnd));
});

test.each([
  ['today', '2027-02-01', '23:59', true],
  ['today', '2027-02-02', '00:00', false],
  ['week', '2027-02-07', '23:59', true],
  ['week', '2027-02-08', '00:00', false],
  ['all', '2027-03-01', '19:00', true],
])('on Monday, period %s matches %s %s: %p', (period, localDate, localTime, isExpected) => {
  expect(matchesRun({ localDate, localTime }, { period })).toBe(isExpected);
});

test.each([
  [300, 329, false],
  [300, 330, true],
  [340, 350, true],
  [180, 720, true],
  [361, 390, false],
])('a pace filter of %p to %p s matches a 5:30–6:00 run: %p', (from, to, isExpected) => {
  expect(matchesRun({}, { pace: { from, to } })).toBe(isExpected);
});

test.each([
  [4.9, false],
  [5, true],
  [8, true],
  [8.1, false],
])('a distance filter of 5 to 8 km matches %p km: %p', (distanceKm, isExpected) => {
  expect(matchesRun({ distanceKm }, { distance: { from: 5, to: 8 } })).toBe(isExpected);
});

test.each([
  [{ from: 180, to: 300 }, 'Up to 5:00 /km'],
  [{ from: 300, to: 330 }, '5:00–5:30 /km'],
  [{ from: 420, to: 720 }, 'From 7:00 /km'],
])('the pace range %j reads %p', (range, expectedText) => {
  expect(formatFilterRange(RANGE_FILTERS.pace, range)).toBe(expectedText);
});
