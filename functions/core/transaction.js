import { sendNotifications } from '../push/sendNotifications.js';
import { buildQuery, convertSnapshot, readDocuments } from './documents.js';
import { runSerially } from './serialQueue.js';

const MAX_ATTEMPTS = 8;

/**
 * Wraps a Firestore transaction so that building blocks compose: writes are buffered until the
 * end, so a read may follow a write, and each document is fetched once. A read never sees the
 * buffered writes, so change each run, club or series at most once per transaction.
 */
class BufferedTransaction {
  constructor(db, firestoreTransaction, now) {
    this.db = db;
    this.firestoreTransaction = firestoreTransaction;
    /** Epoch milliseconds, constant for the attempt. */
    this.now = now;
    this.documentsByPath = new Map();
    this.writes = [];
    this.notifications = [];
  }

  /** Returns `{ id, ...fields }`, or null for a missing document, in the order of the paths. */
  async getAll(documentPaths) {
    const unreadPaths = documentPaths.filter((path) => !this.documentsByPath.has(path));
    const documents = await readDocuments(this.db, unreadPaths, this.firestoreTransaction);
    unreadPaths.forEach((path, index) => this.documentsByPath.set(path, documents[index]));
    return documentPaths.map((path) => this.documentsByPath.get(path));
  }

  async get(path) {
    const [document] = await this.getAll([path]);
    return document;
  }

  async query(shape) {
    const { docs } = await this.firestoreTransaction.get(buildQuery(this.db, shape));
    const documents = docs.map(convertSnapshot);
    docs.forEach(({ ref }, index) => this.documentsByPath.set(ref.path, documents[index]));
    return documents;
  }

  set(path, fields) {
    this.writes.push(() => this.firestoreTransaction.set(this.db.doc(path), fields));
  }

  update(path, fields) {
    this.writes.push(() => this.firestoreTransaction.update(this.db.doc(path), fields));
  }

  delete(path) {
    this.writes.push(() => this.firestoreTransaction.delete(this.db.doc(path)));
  }

  /** Queues a notification from push/notifications.js. It is sent only after the commit. */
  notify(recipientIds, notification) {
    const eventId = [this.now, notification.actorId, notification.body].join();
    this.notifications.push({ recipientIds, notification: { eventId, ...notification } });
  }

  flushWrites() {
    for (const write of this.writes) write();
  }
}

function commitTransaction({ db, clock }, operation) {
  return db.runTransaction(
    async (firestoreTransaction) => {
      const transaction = new BufferedTransaction(db, firestoreTransaction, clock.now());
      const result = await operation(transaction);
      transaction.flushWrites();
      return { result, notifications: transaction.notifications };
    },
    { maxAttempts: MAX_ATTEMPTS },
  );
}

/**
 * Runs `operation(transaction)` atomically, again after a lock conflict, and returns its result.
 *
 * Transactions that read and then write one document abort each other and back off for seconds.
 * Those with the same `queueKey` therefore take turns within this instance. That only saves time:
 * correctness rests on Firestore's locks, which also cover other instances.
 */
export async function runTransaction(dependencies, operation, { queueKey } = {}) {
  const commit = () => commitTransaction(dependencies, operation);
  const { result, notifications } = await (queueKey
    ? runSerially(dependencies.db, queueKey, commit)
    : commit());
  await Promise.all(
    notifications.map(({ recipientIds, notification }) =>
      sendNotifications(dependencies, recipientIds, notification),
    ),
  );
  return result;
}

/** Turns `operation(transaction, callerId, input)` into a handler that is one transaction. */
export function createTransactionalHandler(operation) {
  return (dependencies, callerId, input) =>
    runTransaction(dependencies, (transaction) => operation(transaction, callerId, input), {
      queueKey: input.runId ?? input.clubId,
    });
}
