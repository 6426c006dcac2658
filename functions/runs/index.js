import * as v from 'valibot';

import { createTransactionalHandler } from '../core/transaction.js';
import { addRunFieldRules, runFieldEntries, uuidSchema } from '../domain/schemas.js';
import { cancelRun } from './cancelRun.js';
import { createRun } from './createRun.js';
import { updateRun } from './updateRun.js';

const CLEARABLE_FIELD_NAMES = ['capacity', 'clubId', 'paceGroups'];

const seriesScopeSchema = v.picklist(['single', 'following']);

// The client SDK encodes undefined as null, so null means "unchanged" unless it clears the field.
const changedFieldsSchema = v.pipe(
  v.strictObject(
    Object.fromEntries(
      Object.entries(runFieldEntries).map(([name, schema]) => [name, v.nullish(schema)]),
    ),
  ),
  v.transform((changedFields) =>
    Object.fromEntries(
      Object.entries(changedFields).filter(([name, value]) =>
        value === null ? CLEARABLE_FIELD_NAMES.includes(name) : value !== undefined,
      ),
    ),
  ),
);

export const runCallables = {
  createRun: {
    schema: addRunFieldRules(v.strictObject({ runId: uuidSchema, ...runFieldEntries })),
    handler: createTransactionalHandler(createRun),
  },
  updateRun: {
    schema: v.strictObject({
      runId: uuidSchema,
      seriesScope: seriesScopeSchema,
      changedFields: changedFieldsSchema,
    }),
    handler: createTransactionalHandler(updateRun),
  },
  cancelRun: {
    schema: v.strictObject({ runId: uuidSchema, seriesScope: seriesScopeSchema }),
    handler: createTransactionalHandler(cancelRun),
  },
};
