import { judgeMove, type Flow } from '@marketplace/contract/flow';
import { text, type Text } from '@marketplace/contract/texts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { given, prepared } from '../db/statements';
import { recordChanged } from './events';
import { addToHistory } from './history';
import { notify } from './notify';
import { conflict, found, Refusal } from './refusal';
import type { Transaction } from './transaction';

/** A party is named by id alone: the record says which side they are on. */
export type Mover = { userId: string; as?: 'admin' } | { userId?: never; as: 'system' };

export const system: Mover = { as: 'system' };

export interface MadeMove<Move, Role, Input> {
  move: Move;
  role: Role;
  input: Input;
}

interface FlowRecord {
  id: string;
  status: string;
  version: number;
}

/** What one kind of record adds to the engine. */
export interface FlowBinding<
  Row extends FlowRecord,
  Move extends string,
  Role extends string,
  Input extends { note?: string },
> {
  kind: 'offer' | 'repair' | 'order';
  flow: Flow<Row['status'], Move, Role, Row>;
  table: PgTable & Record<keyof FlowRecord | 'updatedAt', PgColumn>;
  /** The columns, besides the status, that `change` may set. */
  changing: (keyof Row & string)[];
  load: (tx: Transaction, id: string) => Promise<Row | undefined>;
  /** The user on each side. */
  parties: (record: Row) => Partial<Record<Role, string>>;
  /** Gets the record in its new status. May refuse, or return nothing if the move is moot. */
  change: (record: Row, made: MadeMove<Move, Role, Input>) => Partial<Row> | undefined;
  /** Stock, money and jobs. Runs only for the move that won, and may still refuse. */
  effects?: (tx: Transaction, record: Row, made: MadeMove<Move, Role, Input>) => Promise<void>;
  /** The amount for the timeline, and what the others are told. */
  describe: (
    record: Row,
    made: MadeMove<Move, Role, Input>,
  ) => { priceCents?: number | null; notice?: Text };
}

export interface FlowEngine<Row, Move, Input> {
  /** Records and announces the move that created a record. */
  open: (tx: Transaction, id: string, move: Move, mover: Mover, input: Input) => Promise<void>;
  /** Makes a move or refuses it, and returns the record as the move left it. */
  move: (tx: Transaction, id: string, move: Move, mover: Mover, input: Input) => Promise<Row>;
}

/** Guards, conditional update, effects, history, notification and live event, for every flow. */
export function flowEngine<
  Row extends FlowRecord,
  Move extends string,
  Role extends string,
  Input extends { note?: string },
>(binding: FlowBinding<Row, Move, Role, Input>): FlowEngine<Row, Move, Input> {
  const { kind, flow, table } = binding;

  const newValues: Record<string, SQL> = Object.fromEntries(
    ['status', ...binding.changing].map((column) => [column, sql`${given(column)}`]),
  );
  const updateIfUnchanged = prepared((db) =>
    db
      .update(table)
      .set({ ...newValues, version: sql`${table.version} + 1`, updatedAt: sql`clock_timestamp()` })
      .where(and(eq(table.id, given('id')), eq(table.version, given('version'))))
      .returning({ id: table.id }),
  );

  function sidesOf(record: Row): [Role, string][] {
    return Object.entries(binding.parties(record)) as [Role, string][];
  }

  function roleOf(record: Row, mover: Mover): Role {
    if (mover.as) return mover.as as Role;
    return found(sidesOf(record).find(([, userId]) => userId === mover.userId))[0];
  }

  function nextStatus(record: Row, move: Move, role: Role): Row['status'] {
    const verdict = judgeMove(flow, record, move, role);
    switch (verdict.outcome) {
      case 'allowed':
        return verdict.to;
      case 'blocked':
        throw conflict(verdict.reason);
      case 'wrongStatus':
        throw conflict(text('errors.statusChanged'));
      case 'otherPartysMove':
        throw new Refusal(403, text('errors.otherPartysMove'));
    }
  }

  async function announce(
    tx: Transaction,
    record: Row,
    mover: Mover,
    made: MadeMove<Move, Role, Input>,
  ): Promise<void> {
    const { priceCents = null, notice } = binding.describe(record, made);
    await addToHistory(tx, {
      recordId: record.id,
      move: made.move,
      by: made.role,
      moverId: mover.userId ?? null,
      priceCents,
      note: made.input.note || null,
    });

    const about = { kind, id: record.id };
    const sides = sidesOf(record);
    tx.publish(
      recordChanged(
        about,
        sides.map(([, userId]) => userId),
      ),
    );
    for (const [role, userId] of sides) {
      if (notice && role !== made.role)
        await notify(tx, userId, { type: kind, about, text: notice });
    }
  }

  return {
    async open(tx, id, move, mover, input) {
      const record = found(await binding.load(tx, id));
      await announce(tx, record, mover, { move, role: roleOf(record, mover), input });
    },

    async move(tx, id, move, mover, input) {
      // The loser of a race goes round again, and is judged on what the winner left.
      for (;;) {
        const before = found(await binding.load(tx, id));
        const made = { move, role: roleOf(before, mover), input };
        const moved = { ...before, status: nextStatus(before, move, made.role) };
        const changes = binding.change(moved, made);
        if (!changes) return before;

        const after = { ...moved, ...changes };
        const updated = await updateIfUnchanged(tx.db).execute(after as Record<string, unknown>);
        if (updated.length === 0) continue;

        await binding.effects?.(tx, after, made);
        await announce(tx, after, mover, made);
        return after;
      }
    },
  };
}
