import type { Page } from '@marketplace/contract/fields';
import type { OrderMove, OrderRole, OrderStatus } from '@marketplace/contract/orderFlow';
import type {
  OpenPayment,
  Order,
  OrderLine,
  orderRoutes,
  OrderSummary,
  SiblingOrder,
} from '@marketplace/contract/orders';
import type { RouteParts } from '@marketplace/contract/route';
import { and, asc, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { timelineOf } from '../../core/history';
import { mapPage, pagesByTime, type Reading } from '../../core/paging';
import { found, notFound } from '../../core/refusal';
import { users } from '../../db/schema/accounts';
import { products } from '../../db/schema/catalogue';
import { isLive, orderLines, orders, payments } from '../../db/schema/orders';
import { stores } from '../../db/schema/stores';
import { given, jsonRow, jsonRows, onlyRow, prepared, subquery } from '../../db/statements';
import { storeSummaryColumns } from '../stores/stores';
import type { OrderRow } from './engine';
import { totalOf } from './payments';

const lineColumns = {
  orderId: orderLines.orderId,
  productId: orderLines.productId,
  titleSnapshot: orderLines.titleSnapshot,
  unitPriceCents: orderLines.unitPriceCents,
  quantity: orderLines.quantity,
  cover: sql`(select ${products.photos} -> 0 from ${products} where ${products.id} = ${orderLines.productId})`,
};
const ofLines = sql`from ${orderLines} where ${orderLines.orderId} = ${orders.id}`;

const siblings = jsonRows<SiblingOrder>(
  {
    id: sql`sibling.id`,
    number: sql`sibling.number`,
    storeName: sql`(select name from ${stores} as seller where seller.id = sibling.store_id)`,
    status: sql`sibling.status`,
    totalCents: sql`sibling.total_cents`,
  },
  [sql`sibling.created_at`, sql`sibling.number`],
);

const orderColumns = {
  ...getTableColumns(orders),
  buyerName: users.displayName,
  store: storeSummaryColumns,
};

const selectOrders = (which: 'id' | 'checkoutId'): DetailQuery =>
  prepared((db) =>
    db
      .select({
        ...orderColumns,
        ownerId: stores.ownerId,
        lines: subquery<OrderLine[]>(
          sql`select ${jsonRows<OrderLine>(lineColumns, [asc(orderLines.position)])} ${ofLines}`,
        ),
        timeline: timelineOf<OrderMove, OrderRole>(orders.id),
        siblings: subquery<SiblingOrder[]>(sql`
          select ${siblings}
          from ${orders} as sibling
          where sibling.checkout_id = ${orders.checkoutId} and sibling.id <> ${orders.id}`),
        // A payment without a page never reached the buyer.
        liveState: subquery<OpenPayment['state'] | null>(sql`
          select ${payments.status} from ${payments}
          where ${payments.checkoutId} = ${orders.checkoutId} and ${isLive} and ${payments.pageUrl} is not null`),
      })
      .from(orders)
      .innerJoin(users, eq(users.id, orders.buyerId))
      .innerJoin(stores, eq(stores.id, orders.storeId))
      .where(eq(orders[which], given('id')))
      .orderBy(orders.createdAt, orders.number),
  );

type DetailRow = OrderRow &
  Pick<Order, 'buyerName' | 'store' | 'lines' | 'timeline' | 'siblings'> & {
    ownerId: string;
    liveState: OpenPayment['state'] | null;
  };
type DetailQuery = (db: Context['db']) => {
  execute: (values: { id: string }) => Promise<DetailRow[]>;
};

const selectById = selectOrders('id');
const selectByCheckout = selectOrders('checkoutId');

function orderFor(role: OrderRole, row: DetailRow): Order {
  const unpaid = [row, ...row.siblings].filter(({ status }) => status === 'pending_payment');
  const buyerMustPay = role === 'buyer' && row.status === 'pending_payment';
  return {
    ...row,
    role,
    firstLine: onlyRow(row.lines),
    lineCount: row.lines.length,
    siblings: role === 'store' ? [] : row.siblings,
    payment: buyerMustPay
      ? { state: row.liveState ?? 'failed', dueCents: totalOf(unpaid), payBy: row.payBy }
      : null,
  };
}

async function loadOrder({ db }: Context, id: string): Promise<DetailRow> {
  return found((await selectById(db).execute({ id }))[0]);
}

export async function readOrder(context: Context, id: string, userId: string): Promise<Order> {
  const row = await loadOrder(context, id);
  if (userId !== row.buyerId && userId !== row.ownerId) throw notFound();
  return orderFor(userId === row.buyerId ? 'buyer' : 'store', row);
}

/** For the back office. */
export async function readAnyOrder(context: Context, id: string): Promise<Order> {
  return orderFor('admin', await loadOrder(context, id));
}

/** For their buyer. */
export async function ordersOfCheckout({ db }: Context, checkoutId: string): Promise<Order[]> {
  const rows = await selectByCheckout(db).execute({ id: checkoutId });
  return rows.map((row) => orderFor('buyer', row));
}

const whose = {
  buyer: eq(orders.buyerId, given('userId')),
  store: eq(orders.storeId, given('storeId')),
  searched: or(
    eq(orders.number, given('wanted')),
    eq(orders.buyerId, subquery(sql`select id from ${users} where email = ${given('wanted')}`)),
  ),
  all: undefined,
};

const orderPages = pagesByTime(
  orders,
  ['createdAt', 'id'],
  ({
    db,
    after,
    filter: { of, status },
  }: Reading<{ of: keyof typeof whose; status?: OrderStatus }>) =>
    db
      .select({
        ...orderColumns,
        firstLine: subquery<OrderLine>(
          sql`select ${jsonRow<OrderLine>(lineColumns)} ${ofLines} and ${orderLines.position} = 0`,
        ),
        lineCount: subquery<number>(sql`select count(*)::int ${ofLines}`),
      })
      .from(orders)
      .innerJoin(users, eq(users.id, orders.buyerId))
      .innerJoin(stores, eq(stores.id, orders.storeId))
      .where(and(whose[of], status && eq(orders.status, status), after)),
);

export async function listOrders(
  { db }: Context,
  { userId, storeId }: Caller,
  { role, status, cursor }: RouteParts<typeof orderRoutes.listOrders>['query'],
): Promise<Page<OrderSummary>> {
  const page = await orderPages(db, cursor, { userId, storeId }, { of: role, status });
  return mapPage(page, (row) => Object.assign(row, { role }));
}

/** For the back office: every order, or those with this number or this buyer's email. */
export async function findOrders(
  { db }: Context,
  { q, status, cursor }: { q?: string; status?: OrderStatus; cursor?: string },
): Promise<Page<OrderSummary>> {
  const wanted = q?.replace(/^#\s*/, '').toLowerCase();
  const page = await orderPages(
    db,
    cursor,
    { wanted },
    { of: wanted ? 'searched' : 'all', status },
  );
  return mapPage(page, (row) => Object.assign(row, { role: 'admin' as const }));
}
