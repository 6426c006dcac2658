// Stands in for the part of `firebase/firestore` that the app uses. `db` is a FakeDatabase.

export class Timestamp {
  constructor(epochMs) {
    this.epochMs = epochMs;
  }

  toMillis() {
    return this.epochMs;
  }
}

export const doc = (db, ...segments) => ({ db, path: segments.join('/') });
export const collection = (db, path) => ({ db, path });
export const query = (collectionRef, ...constraints) => ({ ...collectionRef, constraints });
export const where = (field, operator, value) => ({ type: 'where', field, operator, value });
export const orderBy = (field, direction) => ({ type: 'orderBy', field, direction });
export const startAfter = (cursor) => ({ type: 'startAfter', cursor });
export const limit = (count) => ({ type: 'limit', count });

// A field transform is a function of the field's stored value.
export const serverTimestamp = () => () => new Date();
export const arrayRemove = (removedItem) => (items) => items.filter((item) => item !== removedItem);

export const onSnapshot = (target, options, onNext, onError) =>
  target.db.addListener({ target, onNext, onError });

export const getDocFromServer = (documentRef) => documentRef.db.readFromServer(documentRef);
export const getDocsFromServer = (target) => target.db.readFromServer(target);

export async function getCountFromServer(target) {
  const { size } = await getDocsFromServer(target);
  return { data: () => ({ count: size }) };
}

export const setDoc = ({ db, path }, fields, options) => db.writeFromClient(path, fields, options);
export const updateDoc = (documentRef, fields) => setDoc(documentRef, fields, { merge: true });

export async function runTransaction(db, updateFunction) {
  const writes = [];
  await updateFunction({
    get: getDocFromServer,
    set: (...writeArguments) => writes.push(setDoc(...writeArguments)),
    update: (...writeArguments) => writes.push(updateDoc(...writeArguments)),
  });
  await Promise.all(writes);
}

export const disableNetwork = async () => {};
export const enableNetwork = async () => {};
