import { DAILY_RATE_LIMITS } from '../domain/limits.js';
import { formatLocalDate } from '../domain/recurrence.js';
import { paths } from './paths.js';
import { createRefusal } from './refusal.js';

/** Counts `amount` uses of `action`, a key of DAILY_RATE_LIMITS, or refuses with `rate_limited`. */
export async function consumeRateLimit(transaction, userId, action, amount = 1) {
  const day = formatLocalDate(transaction.now);
  const usage = await transaction.get(paths.rateLimits(userId));
  const counts = usage?.day === day ? usage.counts : {};
  const count = (counts[action] ?? 0) + amount;
  const limit = DAILY_RATE_LIMITS[action];
  if (count > limit) {
    throw createRefusal('rate_limited', `The daily limit of ${limit} ${action} is exceeded.`, {
      action,
      limit,
    });
  }
  transaction.set(paths.rateLimits(userId), { day, counts: { ...counts, [action]: count } });
}
