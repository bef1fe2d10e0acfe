import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter.
const normalized = (password: string): string => password.normalize('NFKC');

/** Argon2id, at the library's defaults of 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password));
}

let nobodysHash: Promise<string> | undefined;

/** Takes as long without a hash, so that the time does not tell which accounts exist. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  return verify(passwordHash ?? (await (nobodysHash ??= hash(randomUUID()))), normalized(password));
}
