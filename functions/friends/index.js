import * as v from 'valibot';

import { createTransactionalHandler } from '../core/transaction.js';
import { searchQuerySchema, userIdSchema } from '../domain/schemas.js';
import { removeFriend, respondToFriendRequest, sendFriendRequest } from './friendActions.js';
import { searchProfiles } from './profileSearch.js';

export const friendCallables = {
  searchProfiles: {
    schema: v.strictObject({ searchQuery: searchQuerySchema }),
    handler: searchProfiles,
  },
  sendFriendRequest: {
    schema: v.strictObject({ userId: userIdSchema }),
    handler: createTransactionalHandler(sendFriendRequest),
  },
  respondToFriendRequest: {
    schema: v.strictObject({ userId: userIdSchema, isAccepted: v.boolean() }),
    handler: createTransactionalHandler(respondToFriendRequest),
  },
  removeFriend: {
    schema: v.strictObject({ userId: userIdSchema }),
    handler: createTransactionalHandler(removeFriend),
  },
};
