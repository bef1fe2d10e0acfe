import { z } from 'zod';
import { id, language, page } from './fields';
import { defineRoutes } from './route';

export const categoryKinds = ['product', 'offer', 'repair'] as const;
export type CategoryKind = (typeof categoryKinds)[number];

/** What a category is about, whatever its kind. The app picks its icon and photo hint by it. */
export const categoryTopics = [
  'phones',
  'computers',
  'tablets',
  'audio',
  'cameras',
  'gaming',
  'watches',
  'home',
  'bikes',
  'other',
] as const;
export type CategoryTopic = (typeof categoryTopics)[number];

export const category = z
  .object({
    id,
    parentId: id.nullable(),
    kind: z.enum(categoryKinds),
    topic: z.enum(categoryTopics),
    names: z.record(language, z.string()),
  })
  .meta({ id: 'Category' });
export type Category = z.infer<typeof category>;

export const categoryRoutes = defineRoutes({
  listCategories: {
    method: 'GET',
    path: '/categories',
    summary: 'Every category, on one page',
    access: 'anyone',
    query: z.object({ kind: z.enum(categoryKinds).optional() }),
    response: page(category),
  },
});
