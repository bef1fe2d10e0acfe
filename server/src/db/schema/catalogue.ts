import { countries } from '@marketplace/contract/countries';
import type { Photo } from '@marketplace/contract/media';
import { storeStatuses } from '@marketplace/contract/stores';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { centsColumn, foreignId, momentOfInsert, primaryId } from '../columns';
import { users } from './accounts';
import { categories } from './categories';
import { stores } from './stores';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const products = pgTable(
  'products',
  {
    id: primaryId(),
    storeId: uuid().notNull(),
    /** Copies of the store's own, so that a list reads one index. The foreign key keeps them true. */
    storeStatus: text({ enum: storeStatuses }).notNull(),
    storeCountry: text({ enum: countries }).notNull(),
    categoryId: foreignId(categories.id),
    priceCents: centsColumn().notNull(),
    stock: integer().notNull(),
    active: boolean().notNull().default(true),
    createdAt: momentOfInsert(),
    updatedAt: momentOfInsert(),
    searchWords: tsvector().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    photos: jsonb().$type<Photo[]>().notNull(),
  },
  (product) => {
    const onSale = sql`${product.active} and ${product.storeStatus} = 'verified'`;
    const { categoryId, storeCountry, createdAt, priceCents, id } = product;
    return [
      foreignKey({
        name: 'products_store',
        columns: [product.storeId, product.storeStatus, storeCountry],
        foreignColumns: [stores.id, stores.status, stores.country],
      }).onUpdate('cascade'),
      check('products_stock_not_negative', sql`${product.stock} >= 0`),
      index().on(product.storeId, createdAt, id),

      // One index for each set of filters in each order. None holds the stock, which changes most.
      index('products_by_time').on(createdAt, id, priceCents).where(onSale),
      index('products_by_price').on(priceCents, id, createdAt).where(onSale),
      index('products_category_by_time').on(categoryId, createdAt, id, priceCents).where(onSale),
      index('products_category_by_price').on(categoryId, priceCents, id, createdAt).where(onSale),
      index('products_country_by_time').on(storeCountry, createdAt, id, priceCents).where(onSale),
      index('products_country_by_price').on(storeCountry, priceCents, id, createdAt).where(onSale),
      index('products_both_by_time')
        .on(categoryId, storeCountry, createdAt, id, priceCents)
        .where(onSale),
      index('products_both_by_price')
        .on(categoryId, storeCountry, priceCents, id, createdAt)
        .where(onSale),
      // Without a pending list, which every search would have to read through.
      index('products_words')
        .using('gin', product.searchWords)
        .with({ fastupdate: 'off' })
        .where(onSale),
    ];
  },
);

export const wishlistItems = pgTable(
  'wishlist_items',
  {
    userId: foreignId(users.id),
    productId: foreignId(products.id),
    addedAt: momentOfInsert(),
  },
  (item) => [
    primaryKey({ columns: [item.userId, item.productId] }),
    index().on(item.userId, item.addedAt, item.productId),
  ],
);

export const cartLines = pgTable(
  'cart_lines',
  {
    userId: foreignId(users.id),
    productId: foreignId(products.id),
    quantity: integer().notNull(),
    addedAt: momentOfInsert(),
  },
  (line) => [
    primaryKey({ columns: [line.userId, line.productId] }),
    check('cart_lines_quantity_positive', sql`${line.quantity} > 0`),
  ],
);
