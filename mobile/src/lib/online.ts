import { healthRoutes } from '@marketplace/contract/health';
import { routeUrl } from '@marketplace/contract/route';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import { observable, useObservable } from './observable';
import { serverOrigin } from './server';

/** Whether our own server can be reached. */
export const online = observable(true);

export function useOnline(): boolean {
  return useObservable(online);
}

/** For when something hints that the answer has changed. */
export function recheckOnline(): void {
  void NetInfo.refresh();
}

export function watchOnline(): void {
  NetInfo.configure({
    reachabilityUrl: serverOrigin + routeUrl(healthRoutes.checkHealth),
    reachabilityMethod: 'GET',
    // Any answer short of a server failure, a rate limit included, shows that the server is there.
    reachabilityTest: (response) => Promise.resolve(response.status < 500),
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) online.set(false);
    else if (typeof isInternetReachable === 'boolean') online.set(isInternetReachable);
  });
  // In Chromium netinfo hears only of a change in the kind of connection.
  if (Platform.OS === 'web') {
    window.addEventListener('online', recheckOnline);
    window.addEventListener('offline', recheckOnline);
  }
  onForeground(recheckOnline);
}

/** Returns the function that unsubscribes. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
