import { writeDeviceSetting } from '../../../services/deviceSettings';
import { openLocalStore, removeCachedData } from '../../../services/localStore';
import { createFakeStorage } from '../../fakes/fakeStorage';

const MESSAGE_GROUP_CAPACITY = 40;

let storage;
let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  storage = createFakeStorage();
  store = await openLocalStore(storage, 'lena');
});

afterEach(() => {
  jest.restoreAllMocks();
});

const reopenStore = (userId = 'lena') => openLocalStore(storage, userId);

async function fillMessageGroup() {
  for (let index = 0; index < MESSAGE_GROUP_CAPACITY; index += 1) {
    jest.advanceTimersByTime(1);
    await store.write(`messages/${index}`, `chat ${index}.`);
  }
}

test('a value is readable before it is persisted, and after a restart', async () => {
  const write = store.write('runDraft', { title: 'Canal loop' });
  expect(store.read('runDraft')).toEqual({ title: 'Canal loop' });
  await write;
  expect((await reopenStore()).read('runDraft')).toEqual({ title: 'Canal loop' });
});

test('an unchanged value is not persisted again', async () => {
  await store.write('blocks', ['tom']);
  await store.write('blocks', ['tom']);
  expect(storage.setItem).toHaveBeenCalledTimes(1);
});

test('a removed value stays removed after a restart', async () => {
  await store.write('runDraft', 'draft');
  await store.remove('runDraft');
  expect((await reopenStore()).read('runDraft')).toBeUndefined();
});

test.each(['{"savedAt":1,"val', '', 'null', '42', '{"value":1}'])(
  'the unreadable entry %p is dropped, and the others are kept',
  async (json) => {
    await store.write('blocks', ['tom']);
    const [storageKey] = await storage.getAllKeys();
    await store.write('runDraft', 'draft');
    await storage.setItem(storageKey, json);

    const reopenedStore = await reopenStore();
    expect(reopenedStore.read('blocks')).toBeUndefined();
    expect(reopenedStore.read('runDraft')).toBe('draft');
    expect(await storage.getAllKeys()).not.toContain(storageKey);
  },
);

test('removeCachedData keeps only what the server cannot restore', async () => {
  const keptKeys = ['outbox', 'runDraft', 'runDrafts/1', 'messageDrafts/1', 'deviceToken'];
  const keys = [...keptKeys, 'runs/1', 'messages/1', 'ownProfile'];
  for (const key of keys) await store.write(key, 'value');
  await removeCachedData(storage);
  expect(keys.filter((await reopenStore()).read)).toEqual(keptKeys);
});

describe('eviction', () => {
  test('drops the least recently written entry of a full group, and nothing else', async () => {
    await store.write('outbox', ['unsent']);
    await store.write('runs/1', 'run');
    await fillMessageGroup();
    await store.write('messages/0', 'rewritten');
    await store.write('messages/new', 'new');

    expect(storage.getContents()).not.toContain('chat 1.');
    expect(await storage.getAllKeys()).toHaveLength(MESSAGE_GROUP_CAPACITY + 2);
  });

  test('keeps its order across a restart', async () => {
    await fillMessageGroup();
    await store.write('messages/0', 'rewritten');
    const reopenedStore = await reopenStore();
    await reopenedStore.write('messages/new', 'new');

    expect(reopenedStore.read('messages/0')).toBe('rewritten');
    expect(reopenedStore.read('messages/1')).toBeUndefined();
  });
});

describe('a shared phone', () => {
  test.each(['tom', 'len', 'lena2'])(
    'opening for %s erases the entries of lena',
    async (userId) => {
      await store.write('runDraft', 'draft');
      expect((await reopenStore(userId)).read('runDraft')).toBeUndefined();
      expect(storage.getContents()).toBe('');
    },
  );

  test('clear erases every entry, and keeps the settings of the phone', async () => {
    await writeDeviceSetting(storage, 'theme', 'light');
    await store.write('runs/1', 'run');
    await store.clear();
    expect(await storage.getAllKeys()).toEqual([expect.stringContaining('theme')]);
  });

  test('a write after clear is ignored', async () => {
    await store.clear();
    await store.write('runs/1', 'run');
    expect(storage.getContents()).toBe('');
  });
});

describe('a failing storage', () => {
  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  test('opens as an empty store', async () => {
    await store.write('runDraft', 'draft');
    storage.multiGet.mockRejectedValue(new Error('Row too big to fit into CursorWindow'));
    expect((await reopenStore()).read('runDraft')).toBeUndefined();
  });

  test('keeps a written value in memory, and logs the failure', async () => {
    storage.setItem.mockRejectedValue(new Error('database or disk is full'));
    await store.write('runDraft', 'draft');
    expect(store.read('runDraft')).toBe('draft');
    expect(console.warn).toHaveBeenCalledTimes(1);
  });

  test('does not make clear fail, so signing out still works', async () => {
    await store.write('runDraft', 'draft');
    storage.removeItem.mockRejectedValue(new Error('database or disk is full'));
    await expect(store.clear()).resolves.toBeUndefined();
  });
});
