import type { Message } from '@marketplace/contract/chat';
import type { Photo } from '@marketplace/contract/media';
import { text, type Text } from '@marketplace/contract/texts';
import { observable } from './observable';
import { randomId } from './randomId';
import { onFrame, sendFrame, socketConnected } from './socket';
import { accountStorage, keep } from './storage';

export interface Written {
  text: string;
  photo: Photo | null;
}

/** A message that the server has not confirmed. Its key makes sending it again harmless. */
export interface Unsent extends Written {
  key: string;
  conversationId: string;
  failed: boolean;
  /** Without a reason it was the connection that failed, and it goes again when that is back. */
  reason?: Text;
}

const storageKey = 'chat.outbox';
const confirmationMs = 10_000;

/** The signed-in person's, oldest first. */
export const outbox = observable<readonly Unsent[]>([]);
let patience: ReturnType<typeof setTimeout> | undefined;

function change(which: (unsent: Unsent) => boolean, changes: Partial<Unsent>): void {
  outbox.set(outbox.get().map((unsent) => (which(unsent) ? { ...unsent, ...changes } : unsent)));
}

function failUnconfirmed(): void {
  clearTimeout(patience);
  change(({ failed }) => !failed, { failed: true });
}

/** Sends all that waits, so that a later message never overtakes an earlier one. */
function sendWaiting(): void {
  for (const { key, conversationId, text, photo, failed, reason } of outbox.get()) {
    if (!failed || reason) continue;
    if (!sendFrame({ type: 'message.send', conversationId, key, text, imageKey: photo?.key }))
      return;
    change((unsent) => unsent.key === key, { failed: false });
    clearTimeout(patience);
    patience = setTimeout(failUnconfirmed, confirmationMs);
  }
}

export function sendMessage(conversationId: string, written: Written): void {
  outbox.set([...outbox.get(), { ...written, key: randomId(), conversationId, failed: true }]);
  sendWaiting();
}

export function retryMessage(key: string): void {
  change((unsent) => unsent.key === key, { reason: undefined });
  sendWaiting();
}

export function dropMessage(key: string | null): void {
  outbox.set(outbox.get().filter((unsent) => unsent.key !== key));
}

/** Runs a person's outbox, and keeps it on the device, until the returned function is called. */
export function runOutbox(accountId: string, onSent: (message: Message) => void): () => void {
  const storage = accountStorage(accountId);
  const kept = JSON.parse(storage.getString(storageKey) ?? '[]') as Unsent[];
  // What an earlier launch left may be out of date by now, so it waits to be asked for.
  outbox.set(kept.map((unsent) => ({ reason: text('app.noAnswer'), ...unsent, failed: true })));

  const subscriptions = [
    outbox.subscribe((unsent) => keep(storage, storageKey, JSON.stringify(unsent))),
    socketConnected.subscribe((connected) => (connected ? sendWaiting() : failUnconfirmed())),
    onFrame('message.sent', ({ message }) => {
      onSent(message);
      dropMessage(message.key);
    }),
    onFrame('message.refused', ({ key, reason }) =>
      change((unsent) => unsent.key === key, { failed: true, reason }),
    ),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(patience);
    outbox.set([]);
  };
}
