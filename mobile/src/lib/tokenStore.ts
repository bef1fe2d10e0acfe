import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItem,
  setItem,
} from 'expo-secure-store';

const key = 'token';

// iOS may start the app on a locked phone when an upload ends. By default reading would then throw.
const readableWhileLocked = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  read(): string | undefined {
    try {
      return getItem(key) ?? undefined;
    } catch {
      // Android throws when its key store is damaged. That must cost a sign-in, not every launch.
      return undefined;
    }
  },
  write: (token: string): void => setItem(key, token, readableWhileLocked),
  erase: (): void => void deleteItemAsync(key),
};
