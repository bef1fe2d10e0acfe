import NetInfo from '@react-native-community/netinfo';

/**
 * Only says that something changed. Whatever it is told to probe, netinfo on Android reports the
 * system's view of the internet, which is wrong when our server is down or on a closed network.
 */
export function onNetworkChange(listener: () => void): void {
  // It would otherwise call on Google every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(() => listener());
}
