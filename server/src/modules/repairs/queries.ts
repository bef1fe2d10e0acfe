import type { Page } from '@marketplace/contract/fields';
import type { RepairMove, RepairRole } from '@marketplace/contract/repairFlow';
import type { Repair, repairRoutes, RepairSummary } from '@marketplace/contract/repairs';
import type { RouteParts } from '@marketplace/contract/route';
import { and, eq, getTableColumns, or } from 'drizzle-orm';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { timelineOf } from '../../core/history';
import { byTime, pageOf, rowsPerRead } from '../../core/paging';
import { found } from '../../core/refusal';
import { users } from '../../db/schema/accounts';
import { repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';
import { given, prepared } from '../../db/statements';
import { ofOwnStore, storeSummaryColumns } from '../stores/stores';

type RepairQuery = RouteParts<typeof repairRoutes.listRepairs>['query'];
type SummaryRow = typeof repairs.$inferSelect & Pick<RepairSummary, 'requesterName' | 'store'>;

const summaryColumns = {
  ...getTableColumns(repairs),
  requesterName: users.displayName,
  store: storeSummaryColumns,
};

function summaryFor(userId: string, row: SummaryRow): RepairSummary {
  return {
    ...row,
    role: row.requesterId === userId ? 'requester' : 'store',
    imageKeys: row.photos.map(({ key }) => key),
    cover: row.photos[0] ?? null,
  };
}

const selectRepair = prepared((db) =>
  db
    .select({
      ...summaryColumns,
      streetAddress: stores.streetAddress,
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
  const { streetAddress, ...row } = found(visible);
  return {
    ...row,
    ...summaryFor(userId, row),
    storeStreetAddress: row.serviceType === 'visit_shop' ? streetAddress : null,
  };
}

export async function listRepairs(
  { db }: Context,
  { userId, storeId }: Caller,
  { role, status, cursor }: RepairQuery,
): Promise<Page<RepairSummary>> {
  const theirs =
    role === 'requester' ? eq(repairs.requesterId, userId) : ofOwnStore(repairs.storeId, storeId);

  const { after, order } = byTime(repairs.updatedAt, repairs.id, cursor);
  const rows = await db
    .select(summaryColumns)
    .from(repairs)
    .innerJoin(users, eq(users.id, repairs.requesterId))
    .innerJoin(stores, eq(stores.id, repairs.storeId))
    .where(and(theirs, status && eq(repairs.status, status), after))
    .orderBy(...order)
    .limit(rowsPerRead);
  return pageOf(
    rows.map((row) => summaryFor(userId, row)),
    (repair) => [repair.updatedAt, repair.id],
  );
}
