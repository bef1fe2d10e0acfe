import { z } from 'zod';
import { cents, country, id, typedText } from './fields';
import { descriptionLength, type Range } from './limits';
import { problem } from './problems';
import { defineRoutes } from './route';
import { foldForSearch } from './search';
import { store } from './stores';

export const storeNameLength: Range = { min: 2, max: 60 };
export const cityLength: Range = { min: 1, max: 80 };
export const streetAddressLength: Range = { min: 0, max: 120 };
export const shippingCentsRange: Range = { min: 0, max: 100_000 };

/** Two names are the same if they differ only in case, accents or punctuation. */
export function slugOf(name: string): string {
  return (foldForSearch(name).match(/[\p{L}\p{N}]+/gu) ?? []).join('-');
}

export const storeName = typedText(storeNameLength).refine(
  (name) => /\p{L}/u.test(name),
  problem('myStore.nameNeedsLetter'),
);

export const storeDetails = z.object({
  name: storeName,
  country,
  city: typedText(cityLength),
  streetAddress: typedText(streetAddressLength).nullable(),
  description: typedText(descriptionLength),
  logoKey: id.nullable(),
  acceptsOffers: z.boolean(),
  acceptsRepairs: z.boolean(),
  shippingCents: cents(shippingCentsRange),
});
export type StoreDetails = z.infer<typeof storeDetails>;

const { shape } = storeDetails;
const newStore = storeDetails.extend({
  streetAddress: shape.streetAddress.default(null),
  description: shape.description.default(''),
  logoKey: shape.logoKey.default(null),
  acceptsOffers: shape.acceptsOffers.default(false),
  acceptsRepairs: shape.acceptsRepairs.default(false),
  shippingCents: shape.shippingCents.default(0),
});

/** A store as its owner sees it. */
export const ownStore = z
  .object({ ...store.shape, streetAddress: z.string().nullable() })
  .meta({ id: 'OwnStore' });
export type OwnStore = z.infer<typeof ownStore>;

export const ownStoreRoutes = defineRoutes({
  createStore: {
    method: 'POST',
    path: '/stores',
    summary: "Open the caller's one store. It is pending until an admin verifies it",
    access: 'user',
    body: newStore,
    response: ownStore,
    creates: true,
    idempotent: true,
  },
  readOwnStore: {
    method: 'GET',
    path: '/stores/mine',
    summary: "The caller's store, whatever its status",
    access: 'user',
    response: ownStore,
  },
  editStore: {
    method: 'PATCH',
    path: '/stores/mine',
    summary: 'Change the fields given. After verification, only an admin gives a store a new name',
    access: 'user',
    body: storeDetails.partial(),
    response: ownStore,
  },
});
