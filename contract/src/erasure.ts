import { z } from 'zod';
import { done } from './fields';
import { defineRoutes } from './route';

/** The other party has this long to save receipts and read the last messages. */
export const erasureAfterDays = 7;

export const deletionBlockers = ['openOrder', 'refund', 'unsettledOffer', 'deviceAtShop'] as const;
export type DeletionBlocker = (typeof deletionBlockers)[number];

export const deletionOutlook = z.object({
  blockers: z.array(z.enum(deletionBlockers)).describe('As a customer or as a store'),
  lostBalanceCents: z.number(),
  closesDeals: z.boolean().describe('Open offers or repair requests would be closed'),
});
export type DeletionOutlook = z.infer<typeof deletionOutlook>;

export const erasureRoutes = defineRoutes({
  previewDeletion: {
    method: 'GET',
    path: '/account/deletion',
    summary: 'What deleting the account would cost, and what stands in its way',
    access: 'user',
    response: deletionOutlook,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Close the account and sign out everywhere. Its data is erased a week later',
    access: 'user',
    query: z.object({
      lostBalanceCents: z.coerce
        .number<number>()
        .optional()
        .describe('The balance that the person agreed to lose. A larger one answers 409'),
    }),
    response: done,
  },
});
