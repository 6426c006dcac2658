import { LIMITS } from 'kiezrun-functions/domain/limits';

import { queryShapes } from './queryShapes';
import { createDocumentSource, createQuerySource } from './sources';

const REQUEST_PAGE_SIZE = 100;

export const getFriendListSource = (userId) =>
  createDocumentSource(`friendLists/${userId}`, 'friendList');

function getRequestsSource(userField, userId, cacheKey) {
  const shape = queryShapes.pendingFriendships({ userField, userId, limit: REQUEST_PAGE_SIZE });
  return createQuerySource(shape, cacheKey);
}

export const getIncomingRequestsSource = (userId) =>
  getRequestsSource('addresseeId', userId, 'incomingFriendRequests');

export const getOutgoingRequestsSource = (userId) =>
  getRequestsSource('requesterId', userId, 'outgoingFriendRequests');

export const getBlocksSource = (userId) =>
  createQuerySource(queryShapes.blocks({ userId, limit: LIMITS.blocks.max }), 'blocks');
