import { useState } from 'react';
import type { Written } from '../../lib/outbox';
import { useSession } from '../../lib/session';
import { accountStorage, keep } from '../../lib/storage';

/** What stands in a conversation's composer. The text outlasts the screen. */
export function useWritten(conversationId = ''): [Written, (changes: Partial<Written>) => void] {
  const storage = accountStorage(useSession().user.id);
  const key = `chat.draft.${conversationId}`;
  const [written, setWritten] = useState<Written>(() => ({
    text: storage.getString(key) ?? '',
    photo: null,
  }));

  function change(changes: Partial<Written>): void {
    if (changes.text === '') storage.remove(key);
    else if (changes.text !== undefined) keep(storage, key, changes.text);
    setWritten((before) => ({ ...before, ...changes }));
  }
  return [written, change];
}
