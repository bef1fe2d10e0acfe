import type { CategoryKind } from '@marketplace/contract/categories';
import { text } from '@marketplace/contract/texts';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { invalid } from '../../core/refusal';
import { categories } from '../../db/schema/categories';

export async function requireCategory(
  { db }: Context,
  id: string,
  kind: CategoryKind,
): Promise<void> {
  const matches = await db.$count(
    categories,
    and(eq(categories.id, id), eq(categories.kind, kind)),
  );
  if (matches === 0) throw invalid('categoryId', text('fields.category'));
}
