import { z } from 'zod';
import { country, done, id, idParams, page, typedText } from './fields';
import { pageSize } from './limits';
import { problem } from './problems';
import { defineRoutes } from './route';

/** One page holds them all. */
export const addressesPerAccount = pageSize;

const dutchCode = /^(\d{4}) ?([A-Z]{2})$/;

// Only the shape is checked: people write `B-1000` for `1000`, and the post delivers both.
const postalCode = z
  .string(problem('fields.required'))
  .overwrite((typed) =>
    typed
      .normalize('NFKC')
      .toUpperCase()
      .trim()
      .replace(/\s+/g, ' ')
      .replace(/[‐–—]/g, '-')
      .replace(dutchCode, '$1 $2'),
  )
  .min(1, problem('fields.required'))
  .regex(/^(?=.*\d)[A-Z\d][A-Z\d -]{1,9}[A-Z\d]$/, problem('addresses.postalCodeInvalid'));

export const newAddress = z.object({
  name: typedText({ min: 1, max: 80 }),
  line1: typedText({ min: 1, max: 100 }),
  line2: typedText({ min: 0, max: 100 }).nullish(),
  postalCode,
  city: typedText({ min: 1, max: 80 }),
  country,
});
export type NewAddress = z.infer<typeof newAddress>;

/** The copy that an order or a pickup keeps. */
export const addressSnapshot = z
  .object({
    name: z.string(),
    line1: z.string(),
    line2: z.string().nullable(),
    postalCode: z.string(),
    city: z.string(),
    country,
  })
  .meta({ id: 'AddressSnapshot' });
export type AddressSnapshot = z.infer<typeof addressSnapshot>;

export const address = z
  .object({ id, userId: id, ...addressSnapshot.shape })
  .meta({ id: 'Address' });
export type Address = z.infer<typeof address>;

/** As on an envelope. `countryName` is in the reader's language. */
export function addressLines(where: AddressSnapshot, countryName: string): string[] {
  const { name, line1, line2, postalCode, city } = where;
  return [name, line1, ...(line2 ? [line2] : []), `${postalCode} ${city}`, countryName];
}

export const addressRoutes = defineRoutes({
  listAddresses: {
    method: 'GET',
    path: '/addresses',
    summary: "The caller's saved addresses, newest first",
    access: 'user',
    response: page(address),
  },
  addAddress: {
    method: 'POST',
    path: '/addresses',
    summary: 'Save an address',
    access: 'user',
    body: newAddress,
    response: address,
    creates: true,
    idempotent: true,
  },
  removeAddress: {
    method: 'DELETE',
    path: '/addresses/:id',
    summary: 'Forget an address. Orders and pickups keep their copies',
    access: 'user',
    params: idParams,
    response: done,
  },
});
