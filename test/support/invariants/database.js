/** Returns the documents of one collection in `dump`, the result of `dumpDatabase`, with ids. */
export function listCollection(dump, collectionPath) {
  const prefix = `${collectionPath}/`;
  return Object.entries(dump)
    .filter(([path]) => path.startsWith(prefix) && !path.includes('/', prefix.length))
    .map(([path, fields]) => ({ ...fields, id: path.slice(prefix.length) }));
}

export function listParticipations(dump, runId, state) {
  return listCollection(dump, 'participations').filter(
    (row) => row.runId === runId && (!state || row.state === state),
  );
}

export function getSortedUserIds(rows) {
  return rows.map(({ userId }) => userId).sort();
}

export function listFriendIds(dump, userId) {
  return listCollection(dump, 'friendships')
    .filter(({ state }) => state === 'accepted')
    .flatMap(({ requesterId, addresseeId }) => {
      if (requesterId === userId) return [addresseeId];
      return addresseeId === userId ? [requesterId] : [];
    })
    .sort();
}

/** Returns the paths of the documents whose path or fields match `pattern`. */
export function findMatchingPaths(dump, pattern) {
  return Object.keys(dump).filter((path) => pattern.test(JSON.stringify([path, dump[path]])));
}
