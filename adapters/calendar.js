// The newer API opens the editor only from a calendar object, which needs a permission.
import { createEventInCalendarAsync } from 'expo-calendar/legacy';

export const calendar = {
  /** Opens the system's event editor. `startsAt` and `endsAt` are in milliseconds. */
  async addEvent({ title, startsAt, endsAt, timezone, location, notes }) {
    await createEventInCalendarAsync({
      title,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
      timeZone: timezone,
      location,
      notes,
    });
  },
};
