import {
  repairFlow,
  type RepairFacts,
  type RepairMove,
  type RepairRole,
} from '@marketplace/contract/repairFlow';
import { deviceName } from '@marketplace/contract/repairs';
import { text } from '@marketplace/contract/texts';
import { eq, getTableColumns } from 'drizzle-orm';
import { flowEngine } from '../../core/flowEngine';
import { repairs } from '../../db/schema/repairs';
import { stores } from '../../db/schema/stores';
import { given, prepared } from '../../db/statements';

type RepairRow = typeof repairs.$inferSelect & RepairFacts & { ownerId: string };

export interface RepairInput {
  note?: string;
  quoteCents?: number;
  quoteEtaDays?: number;
}

const selectForMove = prepared((db) =>
  db
    .select({
      ...getTableColumns(repairs),
      ownerId: stores.ownerId,
      store: { status: stores.status },
    })
    .from(repairs)
    .innerJoin(stores, eq(stores.id, repairs.storeId))
    .where(eq(repairs.id, given('id'))),
);

export const repairEngine = flowEngine<RepairRow, RepairMove, RepairRole, RepairInput>({
  kind: 'repair',
  flow: repairFlow,
  table: repairs,
  changing: ['quoteCents', 'quoteEtaDays', 'storeNote'],
  load: async ({ db }, id) => (await selectForMove(db).execute({ id }))[0],
  parties: (repair) => ({ requester: repair.requesterId, store: repair.ownerId }),
  change: (_, { role, input: { note, ...quote } }) =>
    role === 'store' && note ? { ...quote, storeNote: note } : quote,
  describe: (repair, { move }) => ({
    priceCents: move === 'quote' || move === 'accept' ? repair.quoteCents : null,
    notice: text(`repairs.notice.${move}`, {
      device: deviceName(repair),
      price: repair.quoteCents ?? 0,
    }),
  }),
});
