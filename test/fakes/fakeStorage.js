/** An in-memory AsyncStorage. `getContents()` returns every key and value as one string. */
export function createFakeStorage() {
  const items = new Map();
  return {
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: jest.fn(async (key) => void items.delete(key)),
    getAllKeys: jest.fn(async () => [...items.keys()]),
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, items.get(key) ?? null])),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => items.delete(key))),
    getContents: () => [...items].flat().join('\n'),
  };
}
