/** The things that events, notifications and photo links can point at. */
export const recordKinds = [
  'offer',
  'repair',
  'order',
  'store',
  'product',
  'conversation',
  'ticket',
  'account',
] as const;
export type RecordKind = (typeof recordKinds)[number];

export interface RecordRef {
  kind: RecordKind;
  id: string;
}
