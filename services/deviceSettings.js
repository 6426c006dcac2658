const STORAGE_KEY_PREFIX = 'kiezrun:v1:device:';

/** Names: `theme`, `lastUserId` and `signInEmail`. They belong to the phone, not to one user. */
export const readDeviceSetting = (storage, name) => storage.getItem(STORAGE_KEY_PREFIX + name);

export const writeDeviceSetting = (storage, name, value) =>
  storage.setItem(STORAGE_KEY_PREFIX + name, value);

export const removeDeviceSetting = (storage, name) => storage.removeItem(STORAGE_KEY_PREFIX + name);
