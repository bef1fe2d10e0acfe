import type { Conversation } from '@marketplace/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onForeground } from '../../lib/online';
import { sendFrame, useSocketConnected } from '../../lib/socket';

/** Tells the server how far the thread has been shown, but only while someone can see it. */
export function useReadMarker({ id, role, readUpTo }: Conversation, sequence: number): void {
  const isFocused = useIsFocused();
  const isConnected = useSocketConnected();
  const isDue = isFocused && isConnected && sequence > readUpTo[role];

  useEffect(() => {
    if (!isDue) return;
    const mark = (): void =>
      void sendFrame({ type: 'conversation.read', conversationId: id, sequence });
    if (AppState.currentState === 'active') mark();
    return onForeground(mark);
  }, [id, sequence, isDue]);
}
