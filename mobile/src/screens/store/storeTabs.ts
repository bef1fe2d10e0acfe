import type { TextKey } from '@marketplace/contract/texts';
import type { ComponentType } from 'react';
import { OfferInbox } from '../../components/offers/OfferInbox';
import { OwnProducts } from '../../components/productEditor/OwnProducts';

/** In the order shown. */
export const storeTabs = [
  { name: 'offers', label: 'offers.tab', Content: OfferInbox },
  { name: 'products', label: 'products.title', Content: OwnProducts },
] as const satisfies { name: string; label: TextKey; Content: ComponentType }[];
