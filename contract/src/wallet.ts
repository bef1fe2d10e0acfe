import { z } from 'zod';
import { id, page, pageQuery, timestamp } from './fields';
import { defineRoutes } from './route';

export const walletReasons = ['order_payment', 'refund', 'offer_payout', 'adjustment'] as const;
export type WalletReason = (typeof walletReasons)[number];

export const walletTransaction = z
  .object({
    id,
    userId: id,
    amountCents: z.number(),
    reason: z.enum(walletReasons),
    refId: id.describe('The order, offer or admin action behind it'),
    note: z.string().nullable().describe("An adjustment's reason"),
    createdAt: timestamp,
  })
  .meta({ id: 'WalletTransaction' });
export type WalletTransaction = z.infer<typeof walletTransaction>;

export const walletRoutes = defineRoutes({
  listWalletTransactions: {
    method: 'GET',
    path: '/wallet/transactions',
    summary: "The wallet's history, newest first. It sums to the balance",
    access: 'user',
    query: pageQuery,
    response: page(walletTransaction),
  },
});
