import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

export const RULES_SOURCE = readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8');
export const RULES_PROJECT_ID = `demo-kiezrun-rules-${process.env.JEST_WORKER_ID}`;

/** Passed in place of a user id for a request without authentication. */
export const SIGNED_OUT = 'signedOut';

let testEnvironment;
const dbsByUserId = new Map();

export async function startRulesEnvironment(projectId) {
  // The SDK logs every denied write, which these tests cause on purpose.
  setLogLevel('silent');
  testEnvironment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: RULES_SOURCE },
  });
}

export async function stopRulesEnvironment() {
  dbsByUserId.clear();
  await testEnvironment.cleanup();
}

/** Returns a client Firestore instance whose requests pass through the rules as `userId`. */
export function getUserDb(userId) {
  if (!dbsByUserId.has(userId)) {
    const context =
      userId === SIGNED_OUT
        ? testEnvironment.unauthenticatedContext()
        : testEnvironment.authenticatedContext(userId);
    dbsByUserId.set(userId, context.firestore());
  }
  return dbsByUserId.get(userId);
}

export function getUserDoc(userId, path) {
  return doc(getUserDb(userId), path);
}

/** Replaces the whole database with `documentsByPath`, bypassing the rules. */
export async function resetDocuments(documentsByPath) {
  await testEnvironment.clearFirestore();
  await testEnvironment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    const batch = writeBatch(db);
    for (const [path, data] of Object.entries(documentsByPath)) {
      batch.set(doc(db, path), data);
    }
    await batch.commit();
  });
}
