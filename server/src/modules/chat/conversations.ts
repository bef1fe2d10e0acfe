import { chatParties, type ChatParty, type Conversation } from '@marketplace/contract/chat';
import type { Page } from '@marketplace/contract/fields';
import { and, eq, getTableColumns, gt, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { cappedCount, mapPage, pagesByTime, rowsPerRead, type Reading } from '../../core/paging';
import { found } from '../../core/refusal';
import { users } from '../../db/schema/accounts';
import { conversations, messages } from '../../db/schema/chat';
import { stores } from '../../db/schema/stores';
import { given, onlyRow, prepared, subquery } from '../../db/statements';
import { storeSummaryColumns } from '../stores/stores';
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
  const role: ChatParty = row.buyerId === userId ? 'buyer' : 'store';
  return Object.assign(row, {
    role,
    unreadCount: row[markerOf[role]] < row.lastSequence ? row.unreadCount : 0,
    readUpTo: { buyer: row.buyerReadUpTo, store: row.storeReadUpTo },
  });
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

/** The conversations of the given user, and of the given store. */
export const conversationsOf: Record<ChatParty, SQL> = {
  buyer: eq(conversations.buyerId, given('userId')),
  store: eq(conversations.storeId, given('storeId')),
};

const conversationPages = pagesByTime(
  conversations,
  ['lastMessageAt', 'id'],
  ({ db, after, order, filter: sides }: Reading<readonly ChatParty[]>) => {
    // A page from each side's index, where one scan of both would have to sort them all.
    const latestIds = sides.map((side) =>
      db
        .select({ id: conversations.id })
        .from(conversations)
        .where(and(conversationsOf[side], isNotNull(conversations.lastMessageAt), after))
        .orderBy(...order)
        .limit(rowsPerRead),
    );
    return db
      .select(columns)
      .from(conversations)
      .innerJoin(users, eq(users.id, conversations.buyerId))
      .innerJoin(stores, eq(stores.id, conversations.storeId))
      .where(sql`${conversations.id} = any(array(${sql.join(latestIds, sql` union all `)}))`);
  },
);

export async function listConversations(
  { db }: Context,
  { userId, storeId }: Party,
  { role, cursor }: { role?: ChatParty; cursor?: string },
): Promise<Page<Conversation>> {
  const page = await conversationPages(
    db,
    cursor,
    { userId, storeId },
    role ? [role] : chatParties,
  );
  return mapPage(page, (row) => seenBy(userId, row));
}

const unreadAs = (role: ChatParty): SQL<number> =>
  cappedCount(
    conversations,
    and(conversationsOf[role], lt(conversations[markerOf[role]], conversations.lastSequence)),
  );

const selectUnreadCounts = prepared((db) =>
  db
    .select({ buyer: unreadAs('buyer'), store: unreadAs('store') })
    .from(users)
    .where(eq(users.id, given('userId'))),
);

export function countUnreadConversations(
  { db }: Context,
  { userId, storeId }: Party,
): Promise<Record<ChatParty, number>> {
  return selectUnreadCounts(db).execute({ userId, storeId }).then(onlyRow);
}
