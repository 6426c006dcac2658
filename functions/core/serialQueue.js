const queueTailsByOwner = new WeakMap();

/** Runs `task` once every earlier task with the same `owner` and `key` has settled. */
export async function runSerially(owner, key, task) {
  if (!queueTailsByOwner.has(owner)) queueTailsByOwner.set(owner, new Map());
  const queueTails = queueTailsByOwner.get(owner);
  const result = (queueTails.get(key) ?? Promise.resolve()).then(task, task);
  queueTails.set(key, result);
  try {
    return await result;
  } finally {
    if (queueTails.get(key) === result) queueTails.delete(key);
  }
}
