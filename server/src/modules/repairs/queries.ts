import type { Page } from '@marketplace/contract/fields';
import type { RepairMove, RepairRole } from '@marketplace/contract/repairFlow';
import type { Repair, repairRoutes, RepairSummary } from '@marketplace/contract/repairs';
import type { RouteParts } from '@marketplace/contract/route';
import { and, eq, getTableColumns, or } from 'drizzle-orm';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { timelineOf } from '../../core/history';
import { mapPage, pagesByTime, type Reading } from '../../core/paging';
import { found } from '../../core/refusal';
import { users } from '../../db/schema/accounts';
import { repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';
import { given, prepared } from '../../db/statements';
import { keysAndCover } from '../media/photos';
import { storeSummaryColumns } from '../stores/stores';

type RepairQuery = RouteParts<typeof repairRoutes.listRepairs>['query'];
type SummaryRow = typeof repairs.$inferSelect & Pick<RepairSummary, 'requesterName' | 'store'>;

const summaryColumns = {
  ...getTableColumns(repairs),
  requesterName: users.displayName,
  store: storeSummaryColumns,
};

function summaryFor<Row extends SummaryRow>(userId: string, row: Row): Row & RepairSummary {
  return Object.assign(row, keysAndCover(row.photos), {
    role: row.requesterId === userId ? ('requester' as const) : ('store' as const),
  });
}

const selectRepair = prepared((db) =>
  db
    .select({
      ...summaryColumns,
      storeStreetAddress: stores.streetAddress,
      timeline: timelineOf<RepairMove, RepairRole>(repairs.id),
    })
    .from(repairs)
    .innerJoin(users, eq(users.id, repairs.requesterId))
    .innerJoin(stores, eq(stores.id, repairs.storeId))
    .where(
      and(
        eq(repairs.id, given('id')),
        or(eq(repairs.requesterId, given('userId')), eq(stores.ownerId, given('userId'))),
      ),
    ),
);

export async function readRepair({ db }: Context, id: string, userId: string): Promise<Repair> {
  const [visible] = await selectRepair(db).execute({ id, userId });
  const repair = summaryFor(userId, found(visible));
  if (repair.serviceType !== 'visit_shop') repair.storeStreetAddress = null;
  return repair;
}

const whose = {
  requester: eq(repairs.requesterId, given('userId')),
  store: eq(repairs.storeId, given('storeId')),
};

const repairPages = pagesByTime(
  repairs,
  ['updatedAt', 'id'],
  ({ db, after, filter: { role, status } }: Reading<Omit<RepairQuery, 'cursor'>>) =>
    db
      .select(summaryColumns)
      .from(repairs)
      .innerJoin(users, eq(users.id, repairs.requesterId))
      .innerJoin(stores, eq(stores.id, repairs.storeId))
      .where(and(whose[role], status && eq(repairs.status, status), after)),
);

export async function listRepairs(
  { db }: Context,
  { userId, storeId }: Caller,
  { role, status, cursor }: RepairQuery,
): Promise<Page<RepairSummary>> {
  const page = await repairPages(db, cursor, { userId, storeId }, { role, status });
  return mapPage(page, (row) => summaryFor(userId, row));
}
