import { z } from 'zod';
import { country, cursor, id, idParams, page, searchQuery, timestamp } from './fields';
import { defineRoutes } from './route';

export const storeStatuses = ['pending', 'verified', 'suspended'] as const;
export type StoreStatus = (typeof storeStatuses)[number];

export const storeServices = ['offers', 'repairs'] as const;
export type StoreService = (typeof storeServices)[number];

/** A store's usual reply time is the median of its latest answers to offers, once it has enough. */
export const replyTimeAnswers = { fewest: 5, latest: 50 } as const;
export const recentStoreCount = 3;

/** A store as other records show it. */
export const storeSummary = z
  .object({
    id,
    name: z.string(),
    logoKey: id.nullable(),
    country,
    city: z.string(),
    status: z.enum(storeStatuses),
  })
  .meta({ id: 'StoreSummary' });
export type StoreSummary = z.infer<typeof storeSummary>;

export const store = z
  .object({
    ...storeSummary.shape,
    ownerId: id,
    slug: z.string(),
    description: z.string(),
    acceptsOffers: z.boolean(),
    acceptsRepairs: z.boolean(),
    shippingCents: z.number(),
    usualReplySeconds: z.number().nullable(),
    createdAt: timestamp,
  })
  .meta({ id: 'Store' });
export type Store = z.infer<typeof store>;

/** Whether a store takes new offers, or new repairs, right now. */
export function storeTakes(
  service: StoreService,
  {
    status,
    acceptsOffers,
    acceptsRepairs,
  }: Pick<Store, 'status' | `accepts${'Offers' | 'Repairs'}`>,
): boolean {
  return status === 'verified' && (service === 'offers' ? acceptsOffers : acceptsRepairs);
}

export const storeRoutes = defineRoutes({
  listStores: {
    method: 'GET',
    path: '/stores',
    summary: "Verified stores by name, never the caller's own",
    access: 'anyone',
    query: z.object({
      accepts: z.enum(storeServices).optional(),
      q: searchQuery.describe('Part of a name or city; accents and case are ignored'),
      country: country.optional(),
      near: country.optional().describe("This country's stores come first"),
      cursor,
    }),
    response: page(store),
  },
  listRecentStores: {
    method: 'GET',
    path: '/stores/recent',
    summary: 'The stores that the caller last dealt with and that still take this service',
    access: 'user',
    query: z.object({ accepts: z.enum(storeServices) }),
    response: page(store),
  },
  readStore: {
    method: 'GET',
    path: '/stores/:id',
    summary: 'A verified store',
    access: 'anyone',
    params: idParams,
    response: store,
  },
});
