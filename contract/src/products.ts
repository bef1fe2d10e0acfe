import { z } from 'zod';
import {
  cents,
  chosenId,
  country,
  cursor,
  done,
  id,
  idParams,
  page,
  pageQuery,
  searchQuery,
  timestamp,
  typedText,
} from './fields';
import { descriptionLength, priceCentsRange, titleLength, type Range } from './limits';
import { optionalImageKeys, photo } from './media';
import { problem } from './problems';
import { defineRoutes } from './route';
import { storeSummary } from './stores';

export const stockRange: Range = { min: 0, max: 1_000_000 };
export const featuredPerStore = 4;

export const productSorts = ['newest', 'price_asc', 'price_desc'] as const;
export type ProductSort = (typeof productSorts)[number];

/** A product as lists show it. */
export const productSummary = z
  .object({
    id,
    storeId: id,
    categoryId: id,
    title: z.string(),
    priceCents: z.number(),
    currency: z.literal('EUR'),
    stock: z.number(),
    imageKeys: z.array(id),
    cover: photo.nullable(),
    active: z.boolean(),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .meta({ id: 'ProductSummary' });
export type ProductSummary = z.infer<typeof productSummary>;

/** A store beside what it sells, with its flat fee for one order. */
export const sellingStore = z
  .object({ ...storeSummary.shape, shippingCents: z.number() })
  .meta({ id: 'SellingStore' });
export type SellingStore = z.infer<typeof sellingStore>;

export const product = z
  .object({
    ...productSummary.shape,
    description: z.string(),
    photos: z.array(photo),
    store: sellingStore,
    wishlisted: z.boolean(),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof product>;

export const stock = z
  .int(problem('products.stockRange', { ...stockRange }))
  .min(stockRange.min)
  .max(stockRange.max);

export const productFields = z.object({
  imageKeys: optionalImageKeys,
  title: typedText(titleLength),
  categoryId: chosenId('fields.category'),
  description: typedText(descriptionLength),
  priceCents: cents(),
  stock,
  active: z.boolean(),
});

// Not stored. A price that is said to be in another currency must not be taken for euros.
const currency = productSummary.shape.currency.optional();

export const newProduct = productFields.extend({
  imageKeys: productFields.shape.imageKeys.default([]),
  description: productFields.shape.description.default(''),
  active: productFields.shape.active.default(true),
  currency,
});
export type NewProduct = z.infer<typeof newProduct>;

export const productEdit = productFields
  .partial()
  .extend({
    currency,
    expectedStock: z.int().optional().describe('The stock that the editor last saw'),
  })
  .refine((edit) => edit.stock === undefined || edit.expectedStock !== undefined, {
    path: ['expectedStock'],
    error: problem('fields.required'),
  });
export type ProductEdit = z.infer<typeof productEdit>;

export const priceFilterRange: Range = { min: 0, max: priceCentsRange.max };
// Coercion alone would read an empty parameter as zero.
const priceBound = z
  .preprocess<unknown, z.ZodOptional<z.ZodInt>, number | string | undefined>(
    (value) => (value === undefined || value === '' ? undefined : Number(value)),
    cents(priceFilterRange).optional(),
  )
  .optional();

export const productQuery = z.object({
  q: searchQuery.describe('Beginnings of words in the title or description, in any order'),
  categoryId: id.optional(),
  minCents: priceBound,
  maxCents: priceBound,
  country: country.optional().describe("The store's country"),
  sort: z.enum(productSorts).default('newest'),
  cursor,
});
export type ProductQuery = z.infer<typeof productQuery>;

export const productParams = z.object({ productId: id });

export const wishlistItem = z
  .object({ userId: id, productId: id, addedAt: timestamp, product: productSummary })
  .meta({ id: 'WishlistItem' });
export type WishlistItem = z.infer<typeof wishlistItem>;

export const productRoutes = defineRoutes({
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: "Search and filter the verified stores' active products",
    access: 'anyone',
    query: productQuery,
    response: page(productSummary),
  },
  listFeaturedProducts: {
    method: 'GET',
    path: '/products/featured',
    summary: 'The newest products in stock, a few per store, on one page',
    access: 'anyone',
    response: page(productSummary),
  },
  listOwnProducts: {
    method: 'GET',
    path: '/products/mine',
    summary: "The products of the caller's store, hidden ones too, newest first",
    access: 'user',
    query: pageQuery,
    response: page(productSummary),
  },
  readProduct: {
    method: 'GET',
    path: '/products/:id',
    summary: 'A product that is on sale. Its owner sees it in any case',
    access: 'anyone',
    params: idParams,
    response: product,
  },
  createProduct: {
    method: 'POST',
    path: '/products',
    summary: "Add a product to the caller's store",
    access: 'user',
    body: newProduct,
    response: product,
    creates: true,
    idempotent: true,
  },
  editProduct: {
    method: 'PATCH',
    path: '/products/:id',
    summary: 'Change the given fields. `stock` needs `expectedStock`, and 409 says that it moved',
    access: 'user',
    params: idParams,
    body: productEdit,
    response: product,
    idempotent: true,
  },
  listWishlist: {
    method: 'GET',
    path: '/wishlist',
    summary: 'Saved products that are on sale, last saved first',
    access: 'user',
    query: pageQuery,
    response: page(wishlistItem),
  },
  saveToWishlist: {
    method: 'PUT',
    path: '/wishlist/:productId',
    summary: 'Save a product',
    access: 'user',
    params: productParams,
    response: done,
  },
  removeFromWishlist: {
    method: 'DELETE',
    path: '/wishlist/:productId',
    summary: 'Stop saving a product',
    access: 'user',
    params: productParams,
    response: done,
  },
});
