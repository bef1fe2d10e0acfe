import { deleteItemAsync, getItem, setItem } from 'expo-secure-store';

const key = 'token';

export const tokenStore = {
  read: (): string | undefined => getItem(key) ?? undefined,
  write: (token: string): void => setItem(key, token),
  erase: (): void => void deleteItemAsync(key),
};
