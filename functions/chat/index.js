import * as v from 'valibot';

import { createTransactionalHandler } from '../core/transaction.js';
import { messageBodySchema, uuidSchema } from '../domain/schemas.js';
import { postAnnouncement, removeAnnouncement } from './announcements.js';

export const chatCallables = {
  postAnnouncement: {
    schema: v.strictObject({ runId: uuidSchema, messageId: uuidSchema, body: messageBodySchema }),
    handler: createTransactionalHandler(postAnnouncement),
  },
  removeAnnouncement: {
    schema: v.strictObject({ runId: uuidSchema }),
    handler: createTransactionalHandler(removeAnnouncement),
  },
};
