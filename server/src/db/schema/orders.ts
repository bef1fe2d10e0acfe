import type { AddressSnapshot } from '@marketplace/contract/addresses';
import { orderStatuses } from '@marketplace/contract/orderFlow';
import { paymentMethods, providerMethods } from '@marketplace/contract/orders';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { centsColumn, foreignId, moment, momentOfInsert, primaryId } from '../columns';
import { users } from './accounts';
import { products } from './catalogue';
import { stores } from './stores';

export const orderNumbers = pgSequence('order_numbers', { startWith: 100_001 });

export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    number: text()
      .notNull()
      .unique()
      .default(sql`nextval('order_numbers')::text`),
    /** Shared by the orders that were placed, and are paid for, together. */
    checkoutId: uuid().notNull(),
    buyerId: foreignId(users.id),
    storeId: foreignId(stores.id),
    status: text({ enum: orderStatuses }).notNull().default('pending_payment'),
    refundPending: boolean().notNull().default(false),
    subtotalCents: centsColumn().notNull(),
    shippingCents: centsColumn().notNull(),
    totalCents: centsColumn().notNull(),
    paymentMethod: text({ enum: paymentMethods }).notNull(),
    /** The provider's payment that paid for it. */
    paymentRef: text(),
    addressSnapshot: jsonb().$type<AddressSnapshot>().notNull(),
    trackingNumber: text(),
    pointsEarned: bigint({ mode: 'number' }).notNull().default(0),
    version: integer().notNull().default(0),
    payBy: moment().notNull(),
    paidAt: moment(),
    createdAt: momentOfInsert(),
    updatedAt: momentOfInsert(),
  },
  (order) => [
    index().on(order.checkoutId),
    index().on(order.buyerId, order.createdAt, order.id),
    index().on(order.storeId, order.createdAt, order.id),
    index().on(order.storeId, order.status, order.createdAt, order.id),
    index().on(order.status, order.createdAt, order.id),
    index().on(order.createdAt, order.id),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    orderId: foreignId(orders.id),
    position: integer().notNull(),
    productId: foreignId(products.id),
    titleSnapshot: text().notNull(),
    unitPriceCents: centsColumn().notNull(),
    quantity: integer().notNull(),
  },
  (line) => [primaryKey({ columns: [line.orderId, line.position] })],
);

/** Attempts to pay for a checkout at the provider. Each is written before the provider hears of it. */
export const payments = pgTable(
  'payments',
  {
    ref: text().primaryKey(),
    checkoutId: uuid().notNull(),
    buyerId: foreignId(users.id),
    method: text({ enum: providerMethods }).notNull(),
    amountCents: centsColumn().notNull(),
    status: text({ enum: ['open', 'processing', 'failed', 'succeeded'] })
      .notNull()
      .default('open'),
    pageUrl: text(),
    checkedAt: momentOfInsert(),
    createdAt: momentOfInsert(),
  },
  (payment) => [
    uniqueIndex('payments_one_live')
      .on(payment.checkoutId)
      .where(sql`${payment.status} in ('open', 'processing')`),
    index().on(payment.buyerId),
  ],
);

/** Money may still arrive for it. */
export const isLive = sql`${payments.status} in ('open', 'processing')`;

/** Money that goes back through the provider. The app wallet's is in its own transactions. */
export const refunds = pgTable(
  'refunds',
  {
    id: primaryId(),
    /** Its name at the provider, where a repeat of a name pays nothing twice. */
    ref: text().notNull().unique(),
    paymentRef: text()
      .notNull()
      .references(() => payments.ref),
    /** Null for money that no order needed. */
    orderId: uuid()
      .unique()
      .references(() => orders.id),
    buyerId: foreignId(users.id),
    amountCents: centsColumn().notNull(),
    failures: integer().notNull().default(0),
    lastError: text(),
    nextTryAt: momentOfInsert(),
    returnedAt: moment(),
    createdAt: momentOfInsert(),
  },
  (refund) => [
    index('refunds_pending')
      .on(refund.createdAt, refund.id)
      .where(sql`${refund.returnedAt} is null`),
  ],
);
