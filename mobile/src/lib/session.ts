import type { Session } from '@marketplace/contract/accounts';
import { observable, useObservable } from './observable';
import { deviceStorage } from './storage';
import { tokenStore } from './tokenStore';

const userKey = 'user';

// The iOS keychain outlives a reinstall and the stored user does not, so both must be there.
function restoreSession(): Session | null {
  const user = deviceStorage.getString(userKey);
  const token = user && tokenStore.read();
  return token ? { token, user: JSON.parse(user) as Session['user'] } : null;
}

/** Who is signed in. Its `user` is as of sign-in; `useAccount` has the present one. */
export const session = observable(restoreSession());

export function startSession(started: Session): void {
  tokenStore.write(started.token);
  deviceStorage.set(userKey, JSON.stringify(started.user));
  session.set(started);
}

export function endSession(): void {
  // Another browser tab may have signed in since.
  if (tokenStore.read() === session.get()?.token) {
    tokenStore.erase();
    deviceStorage.remove(userKey);
  }
  session.set(null);
}

/** Runs `start` for the present session and each later one, and what it returns when that ends. */
export function duringEachSession(start: (started: Session) => () => void): void {
  let stop: (() => void) | undefined;
  const follow = (current: Session | null): void => {
    stop?.();
    stop = current ? start(current) : undefined;
  };
  follow(session.get());
  session.subscribe(follow);
}

export function authorization(): Record<string, string> {
  const token = session.get()?.token;
  return token ? { authorization: `Bearer ${token}` } : {};
}

export function useIsSignedIn(): boolean {
  return useObservable(session) !== null;
}

export function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}

/** For screens that exist only while someone is signed in. */
export function useSession(): Session {
  const current = useObservable(session);
  if (!current) throw new Error('Nobody is signed in.');
  return current;
}
