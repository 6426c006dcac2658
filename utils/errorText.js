import { LIMITS } from 'kiezrun-functions/domain/limits';

/** By the `details.reason` of a callable's refusal. */
export const REFUSAL_TEXTS = {
  invalid_input: 'Something in there isn’t valid. Check it and try again.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  account_deleted: 'This account is being deleted.',
  profile_required: 'Finish your profile first.',
  rate_limited: 'That’s the daily limit for this. Try again tomorrow.',
  contention: 'A lot of people are on this right now. Try again.',
  not_allowed: 'That isn’t possible this time.',
  id_conflict: 'That couldn’t be saved. Close this and start again.',
  self_target: 'You can’t do that with your own profile.',
  user_not_found: 'This runner is no longer on Kiezrun.',
  invalid_transition: 'This changed a moment ago. Take another look.',
  start_in_past: 'Pick a start that is still ahead.',
  start_too_far: `Runs can be posted up to ${LIMITS.daysAhead.max} days ahead.`,
  repeat_until_out_of_range: 'Pick an end date after this run and within a year.',
  capacity_below_going: 'More people than that are already going.',
  meeting_point_exposed:
    'Some later dates show their meeting point openly. Change it for this run only.',
  run_not_found: 'This run is no longer available.',
  run_started: 'This run has already started.',
  run_cancelled: 'This run was cancelled.',
  run_full: 'This run is full.',
  waitlist_full: 'The waitlist is full too.',
  not_host: 'Only the host can do that.',
  host_cannot_leave: 'You’re the host, so you can cancel the run but not leave it.',
  not_friends: 'You can only invite your friends.',
  friend_limit: `One of you already has ${LIMITS.friends.max} friends, which is the limit.`,
  club_not_found: 'This club no longer exists.',
  not_admin: 'Only a club admin can do that.',
  last_admin: 'A club needs an admin. Make someone else admin first, or delete the club.',
  club_limit: `You can be in ${LIMITS.clubMemberships.max} clubs at most.`,
  block_limit: `You can block ${LIMITS.blocks.max} people at most.`,
  target_not_found: 'That is no longer there.',
};

const UNREACHABLE_TEXT = 'Kiezrun can’t be reached. Check your connection and try again.';
const WRONG_CREDENTIALS_TEXT = 'That email and password don’t match. Try again or reset it.';
const STALE_LINK_TEXT = 'That link has expired or was already used. Ask for a new one.';

const CODE_TEXTS = {
  'auth/invalid-credential': WRONG_CREDENTIALS_TEXT,
  'auth/wrong-password': WRONG_CREDENTIALS_TEXT,
  'auth/user-not-found': WRONG_CREDENTIALS_TEXT,
  'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential': 'Sign in with your email for this account.',
  'auth/invalid-email': 'That email address isn’t the right one. Check it and try again.',
  'auth/weak-password': 'Pick a stronger password.',
  'auth/password-does-not-meet-requirements': 'Pick a stronger password.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/expired-action-code': STALE_LINK_TEXT,
  'auth/invalid-action-code': STALE_LINK_TEXT,
  'auth/network-request-failed': UNREACHABLE_TEXT,
  // The Functions SDK reports a failed request as `internal`.
  'functions/internal': UNREACHABLE_TEXT,
  'functions/unavailable': UNREACHABLE_TEXT,
  'functions/deadline-exceeded': UNREACHABLE_TEXT,
  unavailable: UNREACHABLE_TEXT,
};

export const getRefusalReason = (error) => error.details?.reason;

export function getErrorText(error) {
  return (
    REFUSAL_TEXTS[getRefusalReason(error)] ??
    CODE_TEXTS[error.code] ??
    'Something went wrong. Please try again.'
  );
}
