import * as v from 'valibot';

import { createTransactionalHandler } from '../core/transaction.js';
import { clubFieldsSchema, userIdSchema, uuidSchema } from '../domain/schemas.js';
import { createClub, updateClub } from './clubActions.js';
import { deleteClub } from './deleteClub.js';
import {
  leaveClub,
  removeClubMember,
  requestClubMembership,
  respondToClubRequest,
  setClubRole,
} from './membershipActions.js';

function defineClubCallable(operation, entries = {}) {
  return {
    schema: v.strictObject({ clubId: uuidSchema, ...entries }),
    handler: createTransactionalHandler(operation),
  };
}

export const clubCallables = {
  createClub: defineClubCallable(createClub, clubFieldsSchema.entries),
  updateClub: defineClubCallable(updateClub, clubFieldsSchema.entries),
  deleteClub: { schema: v.strictObject({ clubId: uuidSchema }), handler: deleteClub },
  requestClubMembership: defineClubCallable(requestClubMembership),
  respondToClubRequest: defineClubCallable(respondToClubRequest, {
    userId: userIdSchema,
    isApproved: v.boolean(),
  }),
  leaveClub: defineClubCallable(leaveClub),
  setClubRole: defineClubCallable(setClubRole, {
    userId: userIdSchema,
    role: v.picklist(['admin', 'member']),
  }),
  removeClubMember: defineClubCallable(removeClubMember, { userId: userIdSchema }),
};
