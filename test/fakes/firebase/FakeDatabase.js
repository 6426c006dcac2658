import { createFirebaseError } from './errors';
import { evaluateQuery } from './evaluateQuery';
import { Timestamp } from './firestore';

const getParentPath = (path) => path.slice(0, path.lastIndexOf('/'));

function encodeValue(value, storedValue) {
  if (typeof value === 'function') return encodeValue(value(storedValue));
  if (value instanceof Date) return new Timestamp(value.getTime());
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, field]) => [name, encodeValue(field, storedValue?.[name])]),
  );
}

function createDocumentSnapshot(path, data, metadata) {
  return {
    id: path.split('/').at(-1),
    metadata,
    exists: () => data !== undefined,
    data: () => data,
    get: (fieldPath) => fieldPath.split('.').reduce((value, name) => value?.[name], data),
  };
}

/**
 * An in-memory Firestore server and its client. Every response arrives in a zero-delay timer. The
 * only access rule is that messages are create-only, so the app must withhold data by itself.
 */
export class FakeDatabase {
  documents = new Map();
  listeners = new Set();
  /** Error codes by document or collection path. */
  readErrorCodes = new Map();
  /** Document and collection paths whose listeners get no snapshot. */
  stalledPaths = new Set();
  /** Error codes by collection path. */
  writeErrorCodes = new Map();
  /** Ids of documents whose next client write is committed but never acknowledged. */
  unacknowledgedIds = new Set();
  isReachable = true;
  queuedWrites = [];

  get(path) {
    return this.documents.get(path);
  }

  /** The documents of `collectionPath`, in order of creation. */
  list(collectionPath) {
    return this.getPaths(collectionPath).map((path) => this.get(path));
  }

  set(path, fields) {
    this.documents.set(path, encodeValue(fields, this.get(path)));
    this.notifyListeners();
  }

  update(path, fields) {
    this.set(path, { ...this.get(path), ...fields });
  }

  delete(path) {
    this.documents.delete(path);
    this.notifyListeners();
  }

  setReachable(isReachable) {
    this.isReachable = isReachable;
    if (isReachable) this.queuedWrites.splice(0).forEach((commit) => setTimeout(commit));
    this.notifyListeners();
  }

  /** Discards the client's unsent writes, as the end of the app's process does. */
  resetClient() {
    this.queuedWrites = [];
  }

  addListener(listener) {
    this.listeners.add(listener);
    setTimeout(() => this.deliverSnapshot(listener));
    return () => this.listeners.delete(listener);
  }

  async readFromServer(target) {
    await new Promise((resolve) => setTimeout(resolve));
    const errorCode = this.isReachable ? this.readErrorCodes.get(target.path) : 'unavailable';
    if (errorCode) throw createFirebaseError(errorCode);
    return this.createSnapshot(target);
  }

  writeFromClient(path, fields, { merge = false } = {}) {
    return new Promise((resolve, reject) => {
      const commit = () => {
        const isRewrittenMessage = path.includes('/messages/') && this.documents.has(path);
        const errorCode = isRewrittenMessage
          ? 'permission-denied'
          : this.writeErrorCodes.get(getParentPath(path));
        if (errorCode) {
          reject(createFirebaseError(errorCode));
          return;
        }
        this.set(path, { ...(merge && this.get(path)), ...fields });
        if (!this.unacknowledgedIds.delete(path.split('/').at(-1))) resolve();
      };
      if (this.isReachable) setTimeout(commit);
      else this.queuedWrites.push(commit);
    });
  }

  getPaths(collectionPath) {
    return [...this.documents.keys()].filter((path) => getParentPath(path) === collectionPath);
  }

  /** Like the SDK without a disk cache, it returns an empty snapshot while unreachable. */
  createSnapshot({ path, constraints }) {
    const metadata = { fromCache: !this.isReachable, hasPendingWrites: false };
    if (!constraints) {
      return createDocumentSnapshot(path, this.isReachable ? this.get(path) : undefined, metadata);
    }
    const snapshots = (this.isReachable ? this.getPaths(path) : []).map((documentPath) =>
      createDocumentSnapshot(documentPath, this.get(documentPath), metadata),
    );
    const docs = evaluateQuery(snapshots, constraints);
    return { docs, size: docs.length, metadata };
  }

  notifyListeners() {
    this.listeners.forEach((listener) => setTimeout(() => this.deliverSnapshot(listener)));
  }

  deliverSnapshot(listener) {
    if (!this.listeners.has(listener) || this.stalledPaths.has(listener.target.path)) return;
    const errorCode = this.isReachable && this.readErrorCodes.get(listener.target.path);
    if (errorCode) {
      this.listeners.delete(listener);
      listener.onError(createFirebaseError(errorCode));
      return;
    }

    const snapshot = this.createSnapshot(listener.target);
    const contents = (snapshot.docs ?? [snapshot]).map(({ id, data }) => [id, data()]);
    const snapshotJson = JSON.stringify([snapshot.metadata, contents]);
    if (snapshotJson === listener.lastSnapshotJson) return;
    listener.lastSnapshotJson = snapshotJson;
    listener.onNext(snapshot);
  }
}
