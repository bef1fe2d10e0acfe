import { healthRoutes } from '@marketplace/contract/health';
import { routeUrl } from '@marketplace/contract/route';
import { AppState } from 'react-native';
import { onNetworkChange } from './network';
import { observable, useObservable } from './observable';
import { serverOrigin } from './server';

const healthUrl = serverOrigin + routeUrl(healthRoutes.checkHealth);
const probeMs = { patience: 15_000, whileOnline: 60_000, whileOffline: 3000 };

/** Whether our own server can be reached. */
export const online = observable(true);
const doubts = observable(0);

export function useOnline(): boolean {
  return useObservable(online);
}

/** For when something hints that the answer has changed. */
export function recheckOnline(): void {
  doubts.set(doubts.get() + 1);
}

/** Any answer short of a server failure, a rate limit included, shows that the server is there. */
async function serverAnswers(): Promise<boolean> {
  try {
    const response = await fetch(healthUrl, { signal: AbortSignal.timeout(probeMs.patience) });
    // A request stays open until its answer is read.
    await response.text();
    return response.status < 500;
  } catch {
    return false;
  }
}

/** Keeps `online` true to the server. Call it once. */
export function watchOnline(): void {
  let lastSettled = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  doubts.subscribe(async (doubt) => {
    const answers = await serverAnswers();
    // A probe that hung on the last network says nothing about this one.
    if (doubt < lastSettled) return;
    lastSettled = doubt;
    clearTimeout(timer);
    timer = setTimeout(recheckOnline, answers ? probeMs.whileOnline : probeMs.whileOffline);
    online.set(answers);
  });
  onNetworkChange(recheckOnline);
  onForeground(recheckOnline);
  recheckOnline();
}

/** Returns the function that unsubscribes. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** When the connection or the app comes back. Returns the function that unsubscribes. */
export function onComeback(listener: () => void): () => void {
  const stopOnline = online.subscribe((isOnline) => isOnline && listener());
  const stopForeground = onForeground(listener);
  return () => {
    stopOnline();
    stopForeground();
  };
}
