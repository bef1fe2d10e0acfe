import { z } from 'zod';
import { idParams, note, timestamp } from './fields';
import type { Text } from './texts';

/** One row of a flow's table: who may make a move, from where, and where it leads. */
export interface Step<Status extends string, Move extends string, Role extends string> {
  move: Move;
  from: Status;
  by: readonly Role[];
  to: Status;
}

export interface Flow<Status extends string, Move extends string, Role extends string, Facts> {
  steps: readonly Step<Status, Move, Role>[];
  /** What stands in the way of a move that the table allows, such as a suspended store. */
  obstacle?: (facts: Facts, move: Move) => Text | undefined;
}

export type Verdict<Status> =
  | { outcome: 'allowed'; to: Status }
  | { outcome: 'blocked'; reason: Text }
  | { outcome: 'otherPartysMove' }
  | { outcome: 'wrongStatus' };

/** The server enforces this verdict, and the app draws its buttons from it. */
export function judgeMove<Status extends string, Move extends string, Role extends string, Facts>(
  flow: Flow<Status, Move, Role, Facts>,
  record: NoInfer<Facts & { status: Status }>,
  move: NoInfer<Move>,
  role: NoInfer<Role>,
): Verdict<Status> {
  const steps = flow.steps.filter((step) => step.move === move);
  const fromHere = steps.filter((step) => step.from === record.status);
  const step = fromHere.find(({ by }) => by.includes(role));
  if (step) {
    const reason = flow.obstacle?.(record, move);
    return reason ? { outcome: 'blocked', reason } : { outcome: 'allowed', to: step.to };
  }
  // A move that only the system or an admin may make from here is no other party's either.
  const otherPartyMay = fromHere.some(({ by }) => by.some(isParty));
  const everMine = steps.some(({ by }) => by.includes(role));
  return { outcome: otherPartyMay || !everMine ? 'otherPartysMove' : 'wrongStatus' };
}

/** False for the movers who are neither side of the deal. */
export function isParty(role: string): boolean {
  return role !== 'system' && role !== 'admin';
}

export interface TimelineEntry<Move extends string = string, Role extends string = string> {
  move: Move;
  by: Role;
  priceCents: number | null;
  note: string | null;
  createdAt: string;
}

/** A record's history, oldest first. Both sides see the same. */
export function timeline<const Move extends string, const Role extends string>(
  moves: readonly Move[],
  roles: readonly Role[],
): z.ZodType<TimelineEntry<Move, Role>[]> {
  return z.array(
    z.object({
      move: z.enum(moves),
      by: z.enum(roles),
      priceCents: z.number().nullable(),
      note: z.string().nullable(),
      createdAt: timestamp,
    }),
  );
}

/** What the routes of all moves share. Each adds its path, and answers with the record. */
export const moveRoute = {
  method: 'POST',
  access: 'user',
  params: idParams,
  body: z.object({ note }),
  idempotent: true,
} as const;
