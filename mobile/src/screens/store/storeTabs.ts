import type { TextKey } from '@marketplace/contract/texts';
import type { ComponentType } from 'react';
import { OfferInbox } from '../../components/offers/OfferInbox';

/** In the order shown. */
export const storeTabs = [
  { name: 'offers', label: 'offers.tab', Content: OfferInbox },
] as const satisfies { name: string; label: TextKey; Content: ComponentType }[];
