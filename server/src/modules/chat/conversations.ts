import { chatParties, type ChatParty, type Conversation } from '@marketplace/contract/chat';
import type { Page } from '@marketplace/contract/fields';
import { and, eq, getTableColumns, gt, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { byTime, cappedCount, pageOf, rowsPerRead } from '../../core/paging';
import { found } from '../../core/refusal';
import { users } from '../../db/schema/accounts';
import { conversations, messages } from '../../db/schema/chat';
import { stores } from '../../db/schema/stores';
import { onlyRow, prepared, subquery } from '../../db/statements';
import { ofOwnStore, storeSummaryColumns } from '../stores/stores';
import { markerOf, ownConversation, type Party } from './parties';

const inConversation = eq(messages.conversationId, conversations.id);
// Sending moves the sender's marker, so only one side has unread messages: those past the lower.
const lowerMarker = sql`least(${conversations.buyerReadUpTo}, ${conversations.storeReadUpTo})`;

const columns = {
  ...getTableColumns(conversations),
  buyerName: users.displayName,
  store: storeSummaryColumns,
  lastMessage: subquery<Conversation['lastMessage']>(sql`
    select json_build_object('by', ${messages.by}, 'text', left(${messages.text}, 200))
    from ${messages} where ${inConversation} order by ${messages.sequence} desc limit 1`),
  unreadCount: cappedCount(messages, and(inConversation, gt(messages.sequence, lowerMarker))),
};

type Row = typeof conversations.$inferSelect &
  Pick<Conversation, 'buyerName' | 'store' | 'lastMessage' | 'unreadCount'>;

function seenBy(userId: string, row: Row): Conversation {
  const role = row.buyerId === userId ? 'buyer' : 'store';
  return {
    ...row,
    role,
    unreadCount: row[markerOf[role]] < row.lastSequence ? row.unreadCount : 0,
    readUpTo: { buyer: row.buyerReadUpTo, store: row.storeReadUpTo },
  };
}

const selectConversation = prepared((db) =>
  db
    .select(columns)
    .from(conversations)
    .innerJoin(users, eq(users.id, conversations.buyerId))
    .innerJoin(stores, eq(stores.id, conversations.storeId))
    .where(ownConversation),
);

export async function readConversation(
  { db }: Context,
  id: string,
  userId: string,
): Promise<Conversation> {
  const [row] = await selectConversation(db).execute({ id, userId });
  return seenBy(userId, found(row));
}

export function conversationsOf({ userId, storeId }: Party, role: ChatParty): SQL {
  if (role === 'buyer') return eq(conversations.buyerId, userId);
  return ofOwnStore(conversations.storeId, storeId);
}

export async function listConversations(
  { db }: Context,
  caller: Party,
  { role, cursor }: { role?: ChatParty; cursor?: string },
): Promise<Page<Conversation>> {
  const { after, order } = byTime(conversations.lastMessageAt, conversations.id, cursor);
  // A page from each side's index, where one scan of both would have to sort them all.
  const latestIds = (role ? [role] : chatParties).map((side) =>
    db
      .select({ id: conversations.id })
      .from(conversations)
      .where(and(conversationsOf(caller, side), isNotNull(conversations.lastMessageAt), after))
      .orderBy(...order)
      .limit(rowsPerRead),
  );
  const rows = await db
    .select(columns)
    .from(conversations)
    .innerJoin(users, eq(users.id, conversations.buyerId))
    .innerJoin(stores, eq(stores.id, conversations.storeId))
    .where(sql`${conversations.id} = any(array(${sql.join(latestIds, sql` union all `)}))`)
    .orderBy(...order)
    .limit(rowsPerRead);
  return pageOf(
    rows.map((row) => seenBy(caller.userId, row)),
    ({ lastMessageAt, id }) => [lastMessageAt, id],
  );
}

export function countUnreadConversations(
  { db }: Context,
  caller: Party,
): Promise<Record<ChatParty, number>> {
  const unreadAs = (role: ChatParty): SQL<number> =>
    cappedCount(
      conversations,
      and(
        conversationsOf(caller, role),
        lt(conversations[markerOf[role]], conversations.lastSequence),
      ),
    );
  return db
    .select({ buyer: unreadAs('buyer'), store: unreadAs('store') })
    .from(users)
    .where(eq(users.id, caller.userId))
    .then(onlyRow);
}
