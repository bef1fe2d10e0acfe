import { accountRoutes } from '@marketplace/contract/accounts';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { endSession, session } from '../lib/session';
import { deviceStorage, keep } from '../lib/storage';
import { call } from './client';

/** A sign-out that the server has not heard of is stored as its token's hash, which opens nothing. */
const owedPrefix = 'signOut.';

/** Signs out here at once, even offline, and on the server as soon as it can be reached. */
export async function signOut(): Promise<void> {
  const token = session.get()?.token;
  if (!token) return;
  const heard = call(accountRoutes.signOut, { endsSession: true }).catch(() => undefined);
  endSession();

  // A page that is served over plain HTTP cannot hash.
  const hash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token).catch(() => undefined);
  if (!hash) return;
  keep(deviceStorage, owedPrefix + hash, 'owed');
  if (await heard) deviceStorage.remove(owedPrefix + hash);
}

/** What fails waits for the next occasion. */
export function finishSignOuts(): void {
  for (const key of deviceStorage.getAllKeys().filter((one) => one.startsWith(owedPrefix))) {
    call(accountRoutes.revokeSession, { body: { tokenHash: key.slice(owedPrefix.length) } }).then(
      () => deviceStorage.remove(key),
      () => undefined,
    );
  }
}
