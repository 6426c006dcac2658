import * as v from 'valibot';

import { createTransactionalHandler } from '../core/transaction.js';
import { LIMITS } from '../domain/limits.js';
import { paceSchema, userIdSchema, uuidSchema } from '../domain/schemas.js';
import {
  joinRun,
  joinWaitlist,
  leaveRun,
  respondToInvitation,
  setParticipationPace,
} from './attendeeActions.js';
import { approveAllJoinRequests, removeAttendee, respondToJoinRequest } from './hostActions.js';
import { inviteFriends } from './inviteFriends.js';

const userIdsSchema = v.pipe(
  v.array(userIdSchema),
  v.minLength(1),
  v.maxLength(LIMITS.inviteesPerCall.max),
  v.transform((userIds) => [...new Set(userIds)]),
);

function defineRunCallable(operation, entries = {}) {
  return {
    schema: v.strictObject({ runId: uuidSchema, ...entries }),
    handler: createTransactionalHandler(operation),
  };
}

export const participationCallables = {
  joinRun: defineRunCallable(joinRun, { paceSec: v.nullish(paceSchema) }),
  joinWaitlist: defineRunCallable(joinWaitlist),
  leaveRun: defineRunCallable(leaveRun),
  respondToInvitation: defineRunCallable(respondToInvitation, { isAccepted: v.boolean() }),
  setParticipationPace: defineRunCallable(setParticipationPace, { paceSec: paceSchema }),
  respondToJoinRequest: defineRunCallable(respondToJoinRequest, {
    userId: userIdSchema,
    isApproved: v.boolean(),
  }),
  approveAllJoinRequests: defineRunCallable(approveAllJoinRequests),
  inviteFriends: defineRunCallable(inviteFriends, { userIds: userIdsSchema }),
  removeAttendee: defineRunCallable(removeAttendee, { userId: userIdSchema }),
};
