import { deviceStorage } from './storage';

const key = 'token';

export const tokenStore = {
  read: (): string | undefined => deviceStorage.getString(key),
  write: (token: string): void => deviceStorage.set(key, token),
  erase: (): void => void deviceStorage.remove(key),
};
