import type { AdminAction } from '@marketplace/contract/admin';
import type { Page } from '@marketplace/contract/fields';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { byTime, pageOf, rowsPerRead } from '../../core/paging';
import type { Transaction } from '../../core/transaction';
import { users } from '../../db/schema/accounts';
import { adminActions } from '../../db/schema/admin';
import { onlyRow } from '../../db/statements';

export const contactColumns = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  language: users.language,
};

export type NewAction = Omit<typeof adminActions.$inferInsert, 'adminId'>;

const admins = alias(users, 'admins');

function selectActions({ db }: Context, which?: SQL, order: SQL[] = []): Promise<AdminAction[]> {
  const { id, email, displayName, language } = admins;
  return db
    .select({
      ...getTableColumns(adminActions),
      admin: { id, email, displayName, language },
      user: contactColumns,
    })
    .from(adminActions)
    .innerJoin(admins, eq(admins.id, adminActions.adminId))
    .leftJoin(users, eq(users.id, adminActions.userId))
    .where(which)
    .orderBy(...order)
    .limit(rowsPerRead);
}

/** Call it in the action's own transaction, so that neither exists without the other. */
export async function recordAction(
  { db }: Transaction,
  admin: Caller,
  action: NewAction,
): Promise<string> {
  const { id } = await db
    .insert(adminActions)
    .values({ ...action, note: action.note || null, adminId: admin.userId })
    .returning({ id: adminActions.id })
    .then(onlyRow);
  return id;
}

export function readAction(context: Context, id: string): Promise<AdminAction> {
  return selectActions(context, eq(adminActions.id, id)).then(onlyRow);
}

export async function listActions(
  context: Context,
  cursor: string | undefined,
): Promise<Page<AdminAction>> {
  const { after, order } = byTime(adminActions.createdAt, adminActions.id, cursor);
  return pageOf(await selectActions(context, after, order), (row) => [row.createdAt, row.id]);
}
