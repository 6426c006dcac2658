import { addLocalDays, formatLocalDate } from '../../../functions/domain/recurrence.js';
import { listCollection, listFriendIds } from '../../support/invariants/database.js';

/** Matches the address and both coordinates of every meeting point from `pickMeetingPoint`. */
export const MEETING_POINT_PATTERN = /Secret Str\.|\b(52|13)\.\d{3}777\b/;

// The remaining choices are arbitrary, and mostly end in a refusal.
const PLAUSIBLE_CHOICE_PERCENTAGE = 88;

/**
 * Picks the arguments of one step from the current database. The server generates the ids of a
 * series' runs, so no choice depends on the order of run ids.
 */
export class Choices {
  constructor({ random, dump, now, userIds }) {
    Object.assign(this, { random, dump, now, userIds });
    const getSortKey = (run) => [run.startsAt.toMillis(), run.title, run.occurrenceIndex].join();
    this.runs = listCollection(dump, 'runs').sort((a, b) =>
      getSortKey(a).localeCompare(getSortKey(b), 'en'),
    );
    this.clubs = listCollection(dump, 'clubs');
  }

  /** Picks from the items that satisfy `isPlausible`, and now and then from all of them. */
  pickPlausible(items, isPlausible) {
    const plausibleItems = items.filter(isPlausible);
    const isArbitrary = !this.random.pickBoolean(PLAUSIBLE_CHOICE_PERCENTAGE);
    return this.random.pickItem(isArbitrary ? items : plausibleItems);
  }

  pickUserId(isPlausible = () => true) {
    return this.pickPlausible(this.userIds, isPlausible);
  }

  pickCallerId(plausibleUserId) {
    return this.pickUserId((userId) => userId === plausibleUserId);
  }

  pickFriendId(userId) {
    const friendIds = listFriendIds(this.dump, userId);
    return this.pickUserId((otherId) => friendIds.includes(otherId));
  }

  pickRun(isPlausible = () => true) {
    return this.pickPlausible(
      this.runs,
      (run) => run.status === 'scheduled' && run.startsAt.toMillis() > this.now && isPlausible(run),
    );
  }

  /** Returns an attendee's row with its run's `hostId`. */
  pickParticipation(states) {
    const rows = listCollection(this.dump, 'participations');
    const attendeeRows = this.runs.flatMap(({ id, hostId }) =>
      rows
        .filter(({ runId, role }) => runId === id && role === 'attendee')
        .map((row) => ({ ...row, hostId })),
    );
    return this.pickPlausible(attendeeRows, ({ state }) => states.includes(state));
  }

  pickFriendship(expectedState) {
    const friendships = listCollection(this.dump, 'friendships');
    return this.pickPlausible(friendships, ({ state }) => state === expectedState);
  }

  pickClubMember(isPlausible) {
    return this.pickPlausible(listCollection(this.dump, 'clubMembers'), isPlausible);
  }

  pickClubAdminId(clubId) {
    const isAdmin = (userId) => this.dump[`clubMembers/${clubId}_${userId}`]?.role === 'admin';
    return this.pickUserId(isAdmin);
  }

  pickAdministeredClubId(adminId) {
    return this.pickClubMember(({ userId, role }) => userId === adminId && role === 'admin')
      ?.clubId;
  }

  pickConversation() {
    const directChats = listCollection(this.dump, 'conversations').filter(
      ({ kind, isReadOnly }) => kind === 'direct' && !isReadOnly,
    );
    const runChats = this.runs.map(({ id }) => ({ ...this.dump[`conversations/${id}`], id }));
    return this.random.pickItem([...directChats, ...runChats]);
  }

  pickLocalDate(minDayCount, maxDayCount) {
    const dayCount = this.random.pickInteger(minDayCount, maxDayCount);
    return addLocalDays(formatLocalDate(this.now), dayCount);
  }

  pickMeetingPoint() {
    const number = this.random.pickInteger(490, 540);
    return {
      meetLat: Number(`52.${number}777`),
      meetLng: Number(`13.${number - 100}777`),
      meetAddress: `Secret Str. ${number}`,
    };
  }

  pickVisibility() {
    return this.random.pickItem(['open', 'open', 'request', 'request', 'friends', 'private']);
  }

  pickCapacity() {
    return this.random.pickItem([2, 2, 2, 3, 3, null]);
  }

  pickSeriesScope() {
    return this.random.pickItem(['single', 'following']);
  }
}
