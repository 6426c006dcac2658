/** Every `details.reason` that a callable can return. */
export const REFUSAL_REASONS = [
  'invalid_input', // The input fails the schema; `details.fields` lists the paths.
  'unauthenticated', // The caller is signed out.
  'account_deleted', // The caller's account is deleted, or its deletion is in progress.
  'profile_required', // The caller has not completed profile setup.
  'rate_limited', // The caller has reached a daily rate limit.
  'contention', // The transaction could not acquire its locks. The call can be retried.
  'not_allowed', // The caller was declined, removed or blocked; the three are indistinguishable.
  'id_conflict', // The client-generated id belongs to another user's document.
  'self_target', // `userId` is the caller's own id.
  'user_not_found', // The other user has no profile.
  'invalid_transition', // The action does not apply to the current state, which is likely stale.

  'start_in_past', // The start is not in the future.
  'start_too_far', // The start is more than LIMITS.daysAhead days ahead.
  'repeat_until_out_of_range', // `repeatUntilDate` precedes the run, or is over a year ahead.
  'capacity_below_going', // `capacity` is less than the run's going count.
  'meeting_point_exposed', // A following date would publish this run's new, hidden meeting point.
  'run_not_found', // The run does not exist, or the caller cannot see it.
  'run_started', // The run has started or finished.
  'run_cancelled', // The run is cancelled.
  'run_full', // The run has no free spot.
  'waitlist_full', // The waitlist has LIMITS.waitlist entries.
  'not_host', // Only the run's host can do this.
  'host_cannot_leave', // The host can cancel the run, but cannot leave it.

  'not_friends', // An invitee is not the host's friend.
  'friend_limit', // One of the two users has LIMITS.friends friends.

  'club_not_found', // The club does not exist.
  'not_admin', // Only an admin of the club can do this.
  'last_admin', // The change would leave the club without an admin.
  'club_limit', // The caller has LIMITS.clubMemberships memberships and requests.

  'block_limit', // The caller has LIMITS.blocks blocks.
  'target_not_found', // The reported content does not exist, or the caller cannot see it.
];
