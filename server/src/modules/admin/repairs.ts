import type { OpenRepair } from '@marketplace/contract/adminDeals';
import type { Page } from '@marketplace/contract/fields';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { pagesByTime, type Reading } from '../../core/paging';
import { users } from '../../db/schema/accounts';
import { isOpenRepair, repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';
import { given } from '../../db/statements';
import { contactColumns } from './actions';

const { id, brand, model, status, updatedAt } = repairs;

const openRepairPages = pagesByTime(
  repairs,
  ['updatedAt', 'id'],
  ({ db, after, filter }: Reading<{ byEmail: boolean }>) =>
    db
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
      .where(and(isOpenRepair(status), eq(users.email, given('email')).if(filter.byEmail), after)),
  () => true,
);

export function listOpenRepairs(
  { db }: Context,
  { q, cursor }: { q?: string; cursor?: string },
): Promise<Page<OpenRepair>> {
  return openRepairPages(db, cursor, { email: q?.toLowerCase() }, { byEmail: Boolean(q) });
}
