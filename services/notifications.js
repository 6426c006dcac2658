import { arrayRemove, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { LIMITS } from 'kiezrun-functions/domain/limits';

import { queryShapes } from './queryShapes';
import { createDocumentSource, createQuerySource } from './sources';

const NOTIFICATION_PAGE_SIZE = 20;
const TOKEN_REMOVAL_TIMEOUT_MS = 3000;

/** The local store's key for the token that this phone registered. */
export const DEVICE_TOKEN_KEY = 'deviceToken';

export const DEFAULT_PUSH_SETTINGS = {
  runs: true,
  messages: true,
  friends: true,
  isPermissionGranted: false,
  deviceTokens: [],
};

export const getPushSettingsSource = (userId) =>
  createDocumentSource(`pushSettings/${userId}`, 'pushSettings');

/** `storedSettings` is the current document, or null before the first write. */
export function savePushSettings(db, userId, storedSettings, changes) {
  const fields = storedSettings ? changes : { ...DEFAULT_PUSH_SETTINGS, userId, ...changes };
  return setDoc(doc(db, 'pushSettings', userId), fields, { merge: true });
}

export function addDeviceToken(deviceTokens, token) {
  return [...deviceTokens, token].slice(-LIMITS.deviceTokens.max);
}

export const getUnreadNotificationsSource = (userId) =>
  createQuerySource(queryShapes.unreadNotifications({ userId, limit: NOTIFICATION_PAGE_SIZE }));

export function markNotificationRead(db, userId, notificationId) {
  const notificationRef = doc(db, 'profiles', userId, 'notifications', notificationId);
  return updateDoc(notificationRef, { readAt: serverTimestamp() });
}

/** Gives up when the server is unreachable, because signing out must work offline. */
export async function removeDeviceToken({ db, userId, localStore }) {
  const token = localStore.read(DEVICE_TOKEN_KEY);
  if (!token) return;
  const update = updateDoc(doc(db, 'pushSettings', userId), { deviceTokens: arrayRemove(token) });
  const timeout = new Promise((resolve) => setTimeout(resolve, TOKEN_REMOVAL_TIMEOUT_MS));
  await Promise.race([Promise.allSettled([update]), timeout]);
}
