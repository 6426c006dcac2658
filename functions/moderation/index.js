import * as v from 'valibot';

import { createTransactionalHandler } from '../core/transaction.js';
import { LIMITS } from '../domain/limits.js';
import { createTextSchema, REPORT_REASONS, userIdSchema, uuidSchema } from '../domain/schemas.js';
import { createBlock, deleteBlock } from './blocks.js';
import { createReport, REPORT_TARGET_TYPES } from './createReport.js';

const blockSchema = v.strictObject({ userId: userIdSchema });

// A run's id, or two user ids joined by `_`.
const conversationIdSchema = v.pipe(
  v.string(),
  v.maxLength(2 * LIMITS.userId.max + 1),
  v.regex(/^[A-Za-z0-9-]+(_[A-Za-z0-9-]+)?$/),
);

const reportSchema = v.pipe(
  v.strictObject({
    reportId: uuidSchema,
    targetType: v.picklist(REPORT_TARGET_TYPES),
    // The ids of runs, clubs and users' messages are UUIDs, which this schema accepts too.
    targetId: userIdSchema,
    conversationId: v.nullish(conversationIdSchema, null),
    reason: v.picklist(REPORT_REASONS),
    details: v.nullish(createTextSchema(LIMITS.reportDetails), ''),
  }),
  v.forward(
    v.check(
      ({ targetType, conversationId }) => targetType !== 'message' || conversationId !== null,
    ),
    ['conversationId'],
  ),
);

export const moderationCallables = {
  createBlock: { schema: blockSchema, handler: createBlock },
  deleteBlock: { schema: blockSchema, handler: deleteBlock },
  createReport: { schema: reportSchema, handler: createTransactionalHandler(createReport) },
};
