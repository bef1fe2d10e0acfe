import type { Condition } from '@marketplace/contract/offers';

/** What the offer form holds, and its draft keeps. */
export const blankOffer = {
  imageKeys: [] as string[],
  categoryId: '',
  title: '',
  condition: '' as Condition | '',
  description: '',
  askingPriceCents: '',
  storeId: '',
};

export type OfferValues = typeof blankOffer;
