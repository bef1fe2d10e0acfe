import type { OpenRepair } from '@marketplace/contract/adminDeals';
import type { Page } from '@marketplace/contract/fields';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { byTime, pageOf, rowsPerRead } from '../../core/paging';
import { users } from '../../db/schema/accounts';
import { isOpenRepair, repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';
import { contactColumns } from './actions';

export async function listOpenRepairs(
  { db }: Context,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<OpenRepair>> {
  const { id, brand, model, status, updatedAt } = repairs;
  const { after, order } = byTime(updatedAt, id, cursor, 'oldest');
  const rows = await db
    .select({
      id,
      brand,
      model,
      status,
      updatedAt,
      storeName: stores.name,
      requester: contactColumns,
    })
    .from(repairs)
    .innerJoin(users, eq(users.id, repairs.requesterId))
    .innerJoin(stores, eq(stores.id, repairs.storeId))
    .where(and(isOpenRepair(status), q ? eq(users.email, q.toLowerCase()) : undefined, after))
    .orderBy(...order)
    .limit(rowsPerRead);
  return pageOf(rows, (repair) => [repair.updatedAt, repair.id]);
}
