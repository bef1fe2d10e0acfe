import type { AdminAction } from '@marketplace/contract/admin';
import type { Page } from '@marketplace/contract/fields';
import { eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Caller } from '../../core/caller';
import type { Context } from '../../core/context';
import { pagesByTime } from '../../core/paging';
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

const { id, email, displayName, language } = admins;

const actionColumns = {
  ...getTableColumns(adminActions),
  admin: { id, email, displayName, language },
  user: contactColumns,
};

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

export function readAction({ db }: Context, id: string): Promise<AdminAction> {
  return db
    .select(actionColumns)
    .from(adminActions)
    .innerJoin(admins, eq(admins.id, adminActions.adminId))
    .leftJoin(users, eq(users.id, adminActions.userId))
    .where(eq(adminActions.id, id))
    .then(onlyRow);
}

const actionPages = pagesByTime(adminActions, ['createdAt', 'id'], ({ db, after }) =>
  db
    .select(actionColumns)
    .from(adminActions)
    .innerJoin(admins, eq(admins.id, adminActions.adminId))
    .leftJoin(users, eq(users.id, adminActions.userId))
    .where(after),
);

export function listActions(
  { db }: Context,
  cursor: string | undefined,
): Promise<Page<AdminAction>> {
  return actionPages(db, cursor, {});
}
