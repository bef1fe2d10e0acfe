import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSocketConnected } from '../../lib/socket';

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether this screen is in front of someone, and up to date. */
export function useIsWatched(): boolean {
  const isActive = useSyncExternalStore(onAppState, () => AppState.currentState === 'active');
  const isFocused = useIsFocused();
  return useSocketConnected() && isActive && isFocused;
}
