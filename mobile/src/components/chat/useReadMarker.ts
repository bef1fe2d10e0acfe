import type { Conversation } from '@marketplace/contract/chat';
import { useEffect } from 'react';
import { sendFrame } from '../../lib/socket';
import { useIsWatched } from '../notifications/useIsWatched';

/** Tells the server how far the thread has been shown, but only while someone can see it. */
export function useReadMarker({ id, role, readUpTo }: Conversation, sequence: number): void {
  const isDue = useIsWatched() && sequence > readUpTo[role];
  useEffect(() => {
    if (isDue) sendFrame({ type: 'conversation.read', conversationId: id, sequence });
  }, [id, sequence, isDue]);
}
