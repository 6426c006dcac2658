import { Temporal } from 'temporal-polyfill';

/** Returns the date in Berlin `dayOffset` days from today, as YYYY-MM-DD. */
export function getLocalDate(dayOffset) {
  return Temporal.Now.plainDateISO('Europe/Berlin').add({ days: dayOffset }).toString();
}
