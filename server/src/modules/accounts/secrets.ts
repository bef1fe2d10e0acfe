import { randomBytes } from 'node:crypto';

/** 256 random bits that are safe in a URL. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}
