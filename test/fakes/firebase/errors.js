export const createFirebaseError = (code) => Object.assign(new Error(code), { code });

/** The error of a callable that refuses with `reason`. */
export const createRefusal = (reason) =>
  Object.assign(createFirebaseError('functions/failed-precondition'), { details: { reason } });
