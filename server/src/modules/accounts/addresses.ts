import {
  addressesPerAccount,
  addressSnapshot,
  type Address,
  type addressRoutes,
  type AddressSnapshot,
  type NewAddress,
} from '@marketplace/contract/addresses';
import { text } from '@marketplace/contract/texts';
import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Handlers } from '../../core/handlers';
import { conflict, found, invalid } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { addresses } from '../../db/schema/addresses';
import { given, onlyRow, prepared } from '../../db/statements';
import { holdAccount } from './users';

const ownAddress = and(eq(addresses.id, given('id')), eq(addresses.userId, given('userId')));
const selectOwn = prepared((db) => db.select().from(addresses).where(ownAddress));

/** A copy of one of this person's addresses. Anyone else's is refused at `field`. */
export async function copyOfAddress(
  { db }: Context,
  userId: string,
  id: string,
  field = 'addressId',
): Promise<AddressSnapshot> {
  const [own] = await selectOwn(db).execute({ id, userId });
  if (!own) throw invalid(field, text('addresses.required'));
  return addressSnapshot.parse(own);
}

export async function addAddress(
  tx: Transaction,
  userId: string,
  details: NewAddress,
): Promise<Address> {
  const { db } = tx;
  // Otherwise requests that arrive together would all find room.
  await holdAccount(tx, userId);
  if ((await db.$count(addresses, eq(addresses.userId, userId))) >= addressesPerAccount) {
    throw conflict(text('addresses.tooMany', { max: addressesPerAccount }));
  }
  return db
    .insert(addresses)
    .values({ ...details, line2: details.line2 || null, userId })
    .returning()
    .then(onlyRow);
}

export const addressHandlers: Handlers<typeof addressRoutes> = {
  async listAddresses({ caller }, { db }) {
    const items = await db
      .select()
      .from(addresses)
      .where(eq(addresses.userId, caller.userId))
      .orderBy(desc(addresses.createdAt));
    return { items, nextCursor: null };
  },

  addAddress: ({ caller, body, commit }) => commit((tx) => addAddress(tx, caller.userId, body)),

  async removeAddress({ caller: { userId }, params: { id } }, { db }) {
    const [removed] = await db
      .delete(addresses)
      .where(ownAddress)
      .returning({ id: addresses.id })
      .execute({ id, userId });
    found(removed);
    return { ok: true };
  },
};
