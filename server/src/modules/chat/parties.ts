import type { ChatParty } from '@marketplace/contract/chat';
import { and, eq, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { found } from '../../core/refusal';
import { users } from '../../db/schema/accounts';
import { conversations } from '../../db/schema/chat';
import { stores } from '../../db/schema/stores';
import { given, prepared } from '../../db/statements';

export type Party = Pick<Caller, 'userId' | 'storeId'>;

/** Where each side's read marker is kept. */
export const markerOf = { buyer: 'buyerReadUpTo', store: 'storeReadUpTo' } as const;

/** The given conversation, if the given user is one of its two parties. Needs the store joined. */
export const ownConversation = and(
  eq(conversations.id, given('id')),
  or(eq(conversations.buyerId, given('userId')), eq(stores.ownerId, given('userId'))),
);

const owners = alias(users, 'owners');

const selectParties = prepared((db) =>
  db
    .select({
      userIds: { buyer: users.id, store: owners.id },
      names: { buyer: users.displayName, store: stores.name },
      someoneLeft: sql<boolean>`num_nonnulls(${users.deletionRequestedAt}, ${owners.deletionRequestedAt}) > 0`,
    })
    .from(conversations)
    .innerJoin(users, eq(users.id, conversations.buyerId))
    .innerJoin(stores, eq(stores.id, conversations.storeId))
    .innerJoin(owners, eq(owners.id, stores.ownerId))
    .where(ownConversation),
);

interface Parties {
  /** The side of the user who asks. */
  role: ChatParty;
  userIds: Record<ChatParty, string>;
  names: Record<ChatParty, string>;
  someoneLeft: boolean;
}

/** Refuses with 404 anyone but the two parties. */
export async function requireParty({ db }: Context, id: string, userId: string): Promise<Parties> {
  const parties = found((await selectParties(db).execute({ id, userId }))[0]);
  return { ...parties, role: parties.userIds.buyer === userId ? 'buyer' : 'store' };
}
