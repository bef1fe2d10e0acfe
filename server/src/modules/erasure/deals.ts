import { eq, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { conversations } from '../../db/schema/chat';
import { offers } from '../../db/schema/offers';
import { orders } from '../../db/schema/orders';
import { repairs } from '../../db/schema/repairs';
import type { Party } from '../chat/parties';

/** Every kind of record that has a customer on one side and a store on the other. */
export const shared = {
  offers: { table: offers, customerId: offers.senderId },
  repairs: { table: repairs, customerId: repairs.requesterId },
  orders: { table: orders, customerId: orders.buyerId },
  conversations: { table: conversations, customerId: conversations.buyerId },
};

/** The records in which the person is on either side. */
export function involving(
  { userId, storeId }: Party,
  { table, customerId }: { table: { storeId: PgColumn }; customerId: PgColumn },
): SQL | undefined {
  return or(eq(customerId, userId), storeId === null ? undefined : eq(table.storeId, storeId));
}
