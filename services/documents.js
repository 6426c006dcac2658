import { Timestamp } from 'firebase/firestore';

function convertTimestamps(value) {
  // Rounding up keeps a stored `lastReadAt` from preceding the message that it was taken from.
  if (value instanceof Timestamp) return Math.ceil(value.toMillis());
  if (Array.isArray(value)) return value.map(convertTimestamps);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [name, convertTimestamps(field)]),
  );
}

/** Returns JSON-safe data with `id`, and instants in epoch milliseconds; null if missing. */
export function readDocument(snapshot) {
  if (!snapshot.exists()) return null;
  return { id: snapshot.id, ...convertTimestamps(snapshot.data({ serverTimestamps: 'estimate' })) };
}

export const isPermissionDenied = (error) => error.code === 'permission-denied';
