import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

import { paths } from '../core/paths.js';

/**
 * The server half of `PushGateway`. `send` stores a notification, which the recipient's running
 * app presents. `payload` is `{ id, title, body, path, actorId }`; a repeated `id` is ignored.
 */
export function createPushGateway(db) {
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
          readAt: null,
        });
      } catch (error) {
        if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
      }
    },
  };
}
