/** @jest-environment ./test/unit/utils/timezoneEnvironment.cjs */
import { buildReminders } from '../../../utils/reminders';
import { buildStoredRun, HOUR_MS, NOW } from '../../fakes/documents';

const buildOwnRun = (overrides, state = 'going') => ({
  run: buildStoredRun(overrides),
  participation: { state },
});

test('reminds two hours ahead, without the address, and asks to check for changes', () => {
  expect(buildReminders([buildOwnRun()], NOW)).toEqual([
    {
      id: 'reminder-run-1',
      title: 'Tuesday tempo',
      body: 'Starts in 2 hours, at 19:00. Open the run to check for changes.',
      path: 'runs/run-1',
      fireAt: Date.parse('2027-02-02T17:00+01:00'),
    },
  ]);
});

test.each([
  ['a pending request', buildOwnRun({}, 'requested')],
  ['an invitation', buildOwnRun({}, 'invited')],
  ['a waitlist entry', buildOwnRun({}, 'waitlisted')],
  ['a cancelled run', buildOwnRun({ status: 'cancelled' })],
  ['a run within two hours', buildOwnRun({ startsAt: NOW + 2 * HOUR_MS })],
])('has no reminder for %s', (_, ownRun) => {
  expect(buildReminders([ownRun], NOW)).toEqual([]);
});

test('keeps the soonest reminders within the 64 that iOS schedules', () => {
  const ownRuns = Array.from({ length: 100 }, (_, index) => buildOwnRun({ id: `run-${index}` }));
  const reminders = buildReminders(ownRuns, NOW);
  expect(reminders.length).toBeLessThanOrEqual(64);
  expect(reminders[0].path).toBe('runs/run-0');
});
