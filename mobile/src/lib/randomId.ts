import { getRandomValues } from 'expo-crypto';

/** 128 random bits. `randomUUID` is missing from a page that is served over plain HTTP. */
export function randomId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
