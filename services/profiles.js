import { doc, runTransaction, serverTimestamp, updateDoc } from 'firebase/firestore';

import { createDocumentSource } from './sources';

export const getProfileSource = (userId) =>
  createDocumentSource(`profiles/${userId}`, `profiles/${userId}`);

export const getOwnProfileSource = (userId) =>
  createDocumentSource(`profiles/${userId}`, 'ownProfile');

export const getDeletionMarkerSource = (userId) => createDocumentSource(`deletedUsers/${userId}`);

/** A transaction fails when the server is unreachable, where `setDoc` would never settle. */
export function saveProfile(db, userId, fields) {
  const profileRef = doc(db, 'profiles', userId);
  return runTransaction(
    db,
    async (transaction) => {
      const snapshot = await transaction.get(profileRef);
      if (snapshot.exists()) transaction.update(profileRef, fields);
      else transaction.set(profileRef, { ...fields, createdAt: serverTimestamp() });
    },
    { maxAttempts: 2 },
  );
}

export const saveIsSearchable = (db, userId, isSearchable) =>
  updateDoc(doc(db, 'profiles', userId), { isSearchable });
