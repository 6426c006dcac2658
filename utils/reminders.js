import { formatRunTime } from './runText';

const REMINDER_LEAD_MS = 2 * 60 * 60 * 1000;
// iOS keeps 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

/** `ownRuns` are `{ run, participation }`, sorted by start. */
export function buildReminders(ownRuns, now) {
  return ownRuns
    .filter(
      ({ run, participation }) => participation.state === 'going' && run.status === 'scheduled',
    )
    .map(({ run }) => ({
      id: `reminder-${run.id}`,
      title: run.title,
      body: `Starts in 2 hours, at ${formatRunTime(run)}. Open the run to check for changes.`,
      path: `runs/${run.id}`,
      fireAt: run.startsAt - REMINDER_LEAD_MS,
    }))
    .filter(({ fireAt }) => fireAt > now)
    .slice(0, MAX_REMINDER_COUNT);
}
