import { useSyncExternalStore } from 'react';

// Kept for this tab only, and apart from the app's own session on the same origin.
const storageKey = 'back-office-token';
const listeners = new Set<() => void>();

export function currentToken(): string | null {
  return sessionStorage.getItem(storageKey);
}

export function setToken(token: string | null): void {
  if (token === null) sessionStorage.removeItem(storageKey);
  else sessionStorage.setItem(storageKey, token);
  for (const listener of listeners) listener();
}

export function onSessionChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useSignedIn(): boolean {
  return useSyncExternalStore(onSessionChange, currentToken) !== null;
}
