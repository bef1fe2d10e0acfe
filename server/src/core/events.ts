import type { RecordRef } from '@marketplace/contract/records';
import type { ServerFrame } from '@marketplace/contract/socket';
import { sql } from 'drizzle-orm';
import type { Connection } from '../db/database';
import { given, prepared } from '../db/statements';
import type { Context } from './context';

/** Travels by NOTIFY, so it holds ids only. */
export type LiveEvent =
  | { type: 'frame'; userIds: string[]; frame: ServerFrame }
  | { type: 'message'; userIds: string[]; conversationId: string; id: string }
  | { type: 'sessionEnded'; userId: string; sessionId: string };

const channel = 'live_events';

export function recordChanged(record: RecordRef, userIds: string[]): LiveEvent {
  return { type: 'frame', userIds, frame: { type: 'record.changed', ...record } };
}

/** Tells a person's devices that their balance, points or store changed. */
export function accountChanged(userId: string): LiveEvent {
  return recordChanged({ kind: 'account', id: userId }, [userId]);
}

const notifyEach = prepared((db) =>
  db
    .select({ sent: sql`pg_notify(${channel}, event)` })
    .from(sql`json_array_elements_text(${given('events')}::text::json) as event`),
);

export async function sendEvents({ db }: Connection, events: LiveEvent[]): Promise<void> {
  if (events.length > 0) await notifyEach(db).execute({ events: JSON.stringify(events) });
}

export function listenToEvents(
  { database }: Context,
  onEvent: (event: LiveEvent) => void,
  onGap: () => void,
): Promise<void> {
  return database.listen(channel, {
    onMessage: (payload) => onEvent(JSON.parse(payload) as LiveEvent),
    onGap,
  });
}
