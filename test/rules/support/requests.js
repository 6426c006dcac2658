import {
  deleteDoc,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { buildQuery } from '../../../services/buildQuery';
import { getUserDb, getUserDoc } from './environment';

// Each function sends one request as `userId` and resolves to the rules' decision.

export const ALLOWED = 'allowed';
export const DENIED = 'denied';

export async function getDecision(request) {
  try {
    await request;
    return ALLOWED;
  } catch (error) {
    if (error.code === 'permission-denied') return DENIED;
    throw error;
  }
}

export function tryGet(userId, path) {
  return getDecision(getDocFromServer(getUserDoc(userId, path)));
}

export function tryQuery(userId, shape) {
  const query = buildQuery(getUserDb(userId), { filters: [], orderBy: [], limit: 20, ...shape });
  return getDecision(getDocsFromServer(query));
}

export function tryCount(userId, shape) {
  return getDecision(getCountFromServer(buildQuery(getUserDb(userId), shape)));
}

export function trySet(userId, path, data, options = {}) {
  return getDecision(setDoc(getUserDoc(userId, path), data, options));
}

export function tryUpdate(userId, path, data) {
  return getDecision(updateDoc(getUserDoc(userId, path), data));
}

export function tryDelete(userId, path) {
  return getDecision(deleteDoc(getUserDoc(userId, path)));
}
