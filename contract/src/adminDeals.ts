import { z } from 'zod';
import { adminAction, adminRead, adminWrite, contact, reason } from './admin';
import { cursor, id, idParams, page, pageQuery, searchQuery, timestamp } from './fields';
import { orderStatuses } from './orderFlow';
import { failingRefund, order, orderSummary } from './orders';
import { repairStatuses } from './repairFlow';
import { defineRoutes } from './route';

/** Enough to close a repair. Its photos, fault and address stay with the two parties. */
const openRepair = z
  .object({
    id,
    brand: z.string(),
    model: z.string(),
    status: z.enum(repairStatuses),
    storeName: z.string(),
    requester: contact,
    updatedAt: timestamp,
  })
  .meta({ id: 'OpenRepair' });
export type OpenRepair = z.infer<typeof openRepair>;

const reasoned = z.object({ note: reason.describe('Both parties read it') });

/** What an admin does so that no deal strands anyone. */
export const adminDealRoutes = defineRoutes({
  findOrders: {
    ...adminRead,
    path: '/admin/orders',
    summary: "Everyone's orders, newest first",
    query: z.object({
      q: searchQuery.describe("An order's number, or its buyer's whole email address"),
      status: z.enum(orderStatuses).optional(),
      cursor,
    }),
    response: page(orderSummary),
  },
  readAnyOrder: {
    ...adminRead,
    path: '/admin/orders/:id',
    summary: "Anyone's order",
    params: idParams,
    response: order,
  },
  refundOrder: {
    ...adminWrite,
    path: '/admin/orders/:id/refund',
    summary: 'Refund a shipped or delivered order, and take back its points',
    body: reasoned,
    response: adminAction,
    idempotent: true,
  },
  closeOrder: {
    ...adminWrite,
    path: '/admin/orders/:id/close',
    summary:
      'End an order whose store is silent: delivered if shipped, else cancelled and refunded',
    body: reasoned.extend({
      status: z.enum(orderStatuses).optional().describe('The status that the admin saw'),
    }),
    response: adminAction,
    idempotent: true,
  },

  listFailingRefunds: {
    ...adminRead,
    path: '/admin/refunds',
    summary: 'Refunds that keep failing, the longest wait first',
    query: pageQuery,
    response: page(failingRefund),
  },
  retryRefund: {
    ...adminWrite,
    path: '/admin/refunds/:id/retry',
    summary: 'Ask the payment provider once more',
    response: adminAction,
    idempotent: true,
  },

  listOpenRepairs: {
    ...adminRead,
    path: '/admin/repairs',
    summary: 'Repairs that have not ended, the longest silence first',
    query: z.object({ q: searchQuery.describe("The requester's whole email address"), cursor }),
    response: page(openRepair),
  },
  closeRepair: {
    ...adminWrite,
    path: '/admin/repairs/:id/close',
    summary: 'Cancel a repair whose store is silent',
    body: reasoned,
    response: adminAction,
    idempotent: true,
  },
});
