export const REGION = 'europe-west3';

export const RUN_FINISH_DELAY_MS = 3 * 60 * 60 * 1000;

/** All bounds are inclusive. String lengths count UTF-16 code units, as firestore.rules does. */
export const LIMITS = {
  displayName: { min: 2, max: 40 },
  photoUrl: { max: 20000 },
  cityName: { min: 1, max: 80 },
  cityId: { max: 60 },
  userId: { max: 128 },
  searchQuery: { min: 2, max: 40 },
  searchResults: { max: 20 },
  friends: { max: 300 },
  blocks: { max: 500 },
  deviceTokens: { max: 10 },

  title: { min: 3, max: 80 },
  address: { max: 200 },
  vibe: { max: 280 },
  distanceKm: { min: 1, max: 100 },
  paceSec: { min: 180, max: 720 },
  paceGroups: { min: 2, max: 4 },
  capacity: { min: 2, max: 100 },
  // Applies to a run with no capacity, and bounds its conversation's memberIds.
  attendees: { max: 500 },
  waitlist: { max: 100 },
  inviteesPerCall: { max: 100 },
  daysAhead: { max: 180 },
  repeatDaysAhead: { max: 366 },
  occurrenceDaysAhead: { max: 56 },

  message: { max: 1000 },

  clubName: { min: 2, max: 60 },
  clubDescription: { max: 500 },
  clubAreaName: { max: 80 },
  clubMemberships: { max: 50 },

  reportDetails: { max: 1000 },
};

/** Per user and UTC day. A series counts as one run. */
export const DAILY_RATE_LIMITS = {
  runs: 30,
  friendRequests: 50,
  invitations: 500,
  clubs: 5,
  reports: 20,
};
