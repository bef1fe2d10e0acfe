import type { categoryRoutes } from '@marketplace/contract/categories';
import { eq } from 'drizzle-orm';
import type { Handlers } from '../../core/handlers';
import { categories } from '../../db/schema/categories';

export const categoryHandlers: Handlers<typeof categoryRoutes> = {
  async listCategories({ query: { kind } }, { db }) {
    const items = await db
      .select()
      .from(categories)
      .where(kind && eq(categories.kind, kind))
      .orderBy(categories.kind, categories.position);
    return { items, nextCursor: null };
  },
};
