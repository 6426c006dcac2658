import { HttpsError } from 'firebase-functions/https';

const ERROR_CODES = {
  invalid_input: 'invalid-argument',
  self_target: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  account_deleted: 'permission-denied',
  not_allowed: 'permission-denied',
  not_host: 'permission-denied',
  not_admin: 'permission-denied',
  rate_limited: 'resource-exhausted',
  contention: 'aborted',
  id_conflict: 'already-exists',
  run_not_found: 'not-found',
  user_not_found: 'not-found',
  club_not_found: 'not-found',
  target_not_found: 'not-found',
};

/**
 * `reason` is one of REFUSAL_REASONS. `message` and `details` reach the caller, so they must hold
 * no address or coordinate.
 */
export function createRefusal(reason, message, details = {}) {
  return new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, {
    reason,
    ...details,
  });
}

/** Identical after a decline, a removal and a block, so that the caller cannot tell which. */
export function createNotAllowedRefusal() {
  return createRefusal('not_allowed', 'The action is not allowed for the caller.');
}
