/** @jest-environment ./test/unit/utils/timezoneEnvironment.cjs */
/* global setPhoneTimezone */
import {
  formatActivityTime,
  formatCountdown,
  formatDay,
  formatLocalDate,
  getLocalDateTime,
  getTimezoneLabel,
} from '../../../utils/dates';
import { HOUR_MS, MINUTE_MS, NOW } from '../../fakes/documents';

test.each([
  ['2027-03-23T18:00Z', 'Europe/Berlin', '2027-03-23', '19:00'],
  ['2027-03-30T17:00Z', 'Europe/Berlin', '2027-03-30', '19:00'],
  ['2027-12-31T23:05Z', 'Europe/Berlin', '2028-01-01', '00:05'],
  ['2027-02-01T03:00Z', 'America/New_York', '2027-01-31', '22:00'],
])('%s in %s is %s %s', (instant, timezone, localDate, localTime) => {
  expect(getLocalDateTime(Date.parse(instant), timezone)).toEqual({ localDate, localTime });
});

test('a zone that the phone does not know falls back to its own', () => {
  expect(getLocalDateTime(NOW, 'Europe/Renamed')).toMatchObject({ localTime: '09:00' });
});

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('a date keeps its day in %s', (timezone) => {
  setPhoneTimezone(timezone);
  expect(formatLocalDate('2027-03-16')).toBe('Tue 16 Mar');
});

test.each([
  ['2027-03-27', 'Yesterday'],
  ['2027-03-28', 'Today'],
  ['2027-03-29', 'Tomorrow'],
  ['2027-03-30', 'Tue 30 Mar'],
])('on the day that the clocks change, %s reads %p', (localDate, expectedText) => {
  expect(formatDay(localDate, '2027-03-28')).toBe(expectedText);
});

test.each([
  ['Europe/Berlin', 'Europe/Berlin', null],
  ['Europe/Paris', 'Europe/Berlin', null],
  ['Europe/London', 'Europe/Berlin', 'Berlin time'],
  ['Europe/Berlin', 'America/New_York', 'New York time'],
  ['Europe/Berlin', 'America/Argentina/Buenos_Aires', 'Buenos Aires time'],
])('a phone in %s labels %s as %p', (phoneTimezone, timezone, expectedLabel) => {
  setPhoneTimezone(phoneTimezone);
  expect(getTimezoneLabel(NOW, timezone)).toBe(expectedLabel);
});

test.each([
  [-5, 'Now'],
  [0.5, 'in 1 min'],
  [59, 'in 59 min'],
  [60, 'in 1 h'],
  [24 * 60, 'in 1 d'],
  [40 * 60, 'in 2 d'],
])('the countdown of %p minutes reads %p', (minuteCount, expectedText) => {
  expect(formatCountdown(NOW + minuteCount * MINUTE_MS, NOW)).toBe(expectedText);
});

test.each([
  [9, '00:00'],
  [10, 'Sun'],
  [6 * 24, 'Tue'],
  [7 * 24, '25 Jan'],
])('on Monday at 09:00, activity %p hours ago reads %p', (hourCount, expectedText) => {
  expect(formatActivityTime(NOW - hourCount * HOUR_MS, NOW)).toBe(expectedText);
});
