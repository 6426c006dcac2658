import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';

import { accountCallables } from './account/index.js';
import { chatCallables } from './chat/index.js';
import { clubCallables } from './clubs/index.js';
import { paths } from './core/paths.js';
import { createRefusal } from './core/refusal.js';
import { friendCallables } from './friends/index.js';
import { moderationCallables } from './moderation/index.js';
import { participationCallables } from './participations/index.js';
import { runCallables } from './runs/index.js';

const MAX_REPORTED_FIELDS = 20;
const RETRYABLE_GRPC_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.UNAVAILABLE,
];

/**
 * Every callable, by name: `{ schema, handler, options?, allowsDeletedAccount? }`. `handler` takes
 * `({ db, auth, clock, pushGateway }, callerId, input)`, and `options` go to `onCall`.
 */
export const callables = {
  ...runCallables,
  ...participationCallables,
  ...friendCallables,
  ...clubCallables,
  ...chatCallables,
  ...moderationCallables,
  ...accountCallables,
};

function parseInput(schema, data) {
  const result = v.safeParse(schema, data ?? {});
  if (result.success) return result.output;
  // Valibot's own messages quote the received value, which can be an address or a coordinate.
  const issuePaths = new Set(result.issues.map((issue) => v.getDotPath(issue) ?? 'input'));
  const fields = [...issuePaths].slice(0, MAX_REPORTED_FIELDS);
  throw createRefusal('invalid_input', `Invalid input at: ${fields.join(', ')}.`, { fields });
}

async function assertAccountNotDeleted(db, callerId) {
  const deletionMarker = await db.doc(paths.deletedUser(callerId)).get();
  if (deletionMarker.exists) {
    throw createRefusal('account_deleted', `The account of caller ${callerId} is deleted.`);
  }
}

function convertError(name, error) {
  if (error instanceof HttpsError) return error;
  if (RETRYABLE_GRPC_CODES.includes(error.code)) {
    return createRefusal('contention', `${name} failed with gRPC code ${error.code}. Retry it.`);
  }
  logger.error(`Callable ${name} failed.`, error);
  return new HttpsError('internal', `${name} failed unexpectedly.`);
}

/**
 * Authenticates, validates and runs the callable `name`. `callerId` is null when signed out. It
 * rejects only with an HttpsError.
 */
export async function invokeCallable(dependencies, name, callerId, data) {
  const { schema, handler, allowsDeletedAccount } = callables[name];
  try {
    if (!callerId) throw createRefusal('unauthenticated', `${name} requires a signed-in caller.`);
    const input = parseInput(schema, data);
    if (!allowsDeletedAccount) await assertAccountNotDeleted(dependencies.db, callerId);
    return (await handler(dependencies, callerId, input)) ?? null;
  } catch (error) {
    throw convertError(name, error);
  }
}
