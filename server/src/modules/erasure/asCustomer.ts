import type { AddressSnapshot } from '@marketplace/contract/addresses';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { erased } from '../../core/standIns';
import type { Transaction } from '../../core/transaction';
import { conversations } from '../../db/schema/chat';
import { notifications } from '../../db/schema/notifications';
import { offers, offerSettlements } from '../../db/schema/offers';
import { orders } from '../../db/schema/orders';
import { repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';

const noAddress: Omit<AddressSnapshot, 'country'> = {
  name: erased.person,
  line1: '',
  line2: null,
  postalCode: '',
  city: '',
};

/** The country stays, because the store's tax depends on it. */
const withoutAddress = (column: PgColumn): SQL =>
  sql`${column} || ${JSON.stringify(noAddress)}::text::jsonb`;

/** Empties the deals in which the person was the customer. The store keeps statuses and amounts. */
export async function eraseAsCustomer({ db }: Transaction, userId: string): Promise<void> {
  const sent = eq(offers.senderId, userId);
  const requested = eq(repairs.requesterId, userId);

  await db.update(offers).set({ title: erased.text, description: '', photos: [] }).where(sent);
  await db
    .update(offerSettlements)
    .set({ note: null })
    .from(offers)
    .where(and(sent, eq(offerSettlements.offerId, offers.id), eq(offerSettlements.by, 'sender')));
  await db
    .update(repairs)
    .set({
      brand: erased.text,
      model: '',
      issue: '',
      photos: [],
      pickupAddressId: null,
      pickupAddress: null,
    })
    .where(requested);
  await db
    .update(orders)
    .set({ addressSnapshot: withoutAddress(orders.addressSnapshot), trackingNumber: null })
    .where(eq(orders.buyerId, userId));
  await db
    .update(conversations)
    .set({ subject: erased.text })
    .where(
      and(
        eq(conversations.buyerId, userId),
        inArray(conversations.contextType, ['offer', 'repair']),
      ),
    );

  // The stores' notifications repeat what the deal was about.
  const namings = [
    { table: offers, theirs: sent, param: 'title' },
    { table: repairs, theirs: requested, param: 'device' },
  ];
  for (const { table, theirs, param } of namings) {
    const about = db
      .select({ ownerId: stores.ownerId, id: table.id })
      .from(table)
      .innerJoin(stores, eq(stores.id, table.storeId))
      .where(theirs);
    await db
      .update(notifications)
      .set({
        text: sql`jsonb_set(${notifications.text}, array['params', ${param}], to_jsonb(${erased.text}::text))`,
      })
      .where(sql`(${notifications.userId}, ${notifications.refId}) in ${about}`);
  }
}
