import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

import { systemClock } from '../core/clock.js';
import { paths } from '../core/paths.js';
import { DAY_MS } from '../domain/recurrence.js';

// The TTL policy in firestore.indexes.json deletes a notification after `expiresAt`.
const RETENTION_MS = 30 * DAY_MS;

/**
 * The server half of `PushGateway`. `send` stores a notification, which the recipient's running
 * app presents. `payload` is `{ id, title, body, path, actorId }`; a repeated `id` is ignored.
 */
export function createPushGateway(db, clock = systemClock) {
  return {
    async send(userId, category, { id, title, body, path, actorId }) {
      try {
        await db.doc(paths.notification(userId, id)).create({
          category,
          title,
          body,
          path,
          actorId,
          createdAt: FieldValue.serverTimestamp(),
          expiresAt: new Date(clock.now() + RETENTION_MS),
          readAt: null,
        });
      } catch (error) {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      }
    },
  };
}
