import { createMMKV, type MMKV } from 'react-native-mmkv';

/** What belongs to the device, whoever is signed in. */
export const deviceStorage = createMMKV({ id: 'device' });

const opened = new Map<string, MMKV>();

/** One person's storage. It outlives their session, so that a draft survives signing in again. */
export function accountStorage(accountId: string): MMKV {
  const storage = opened.get(accountId) ?? createMMKV({ id: `account-${accountId}` });
  opened.set(accountId, storage);
  return storage;
}

/** False on a full disk, where `set` throws. In an event handler that would close the app. */
export function keep(storage: MMKV, key: string, value: string): boolean {
  try {
    storage.set(key, value);
    return true;
  } catch {
    return false;
  }
}
