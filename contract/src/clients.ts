export const clientKinds = ['web', 'phone'] as const;
export type ClientKind = (typeof clientKinds)[number];

/** The link that opens a page of the app on a phone. */
export function phoneUrl(page: string): string {
  return `europeanmarketplace://${page}`;
}
