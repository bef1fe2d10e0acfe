import type { TextKey } from '@marketplace/contract/texts';
import type { ComponentType } from 'react';
import { StoreConversations } from '../../components/chat/ConversationList';
import { OfferInbox } from '../../components/offers/OfferInbox';
import { StoreOrders } from '../../components/orders/StoreOrders';
import { OwnProducts } from '../../components/productEditor/OwnProducts';
import { StoreRepairs } from '../../components/repairs/RepairList';

/** In the order shown. */
export const storeTabs = [
  { name: 'offers', label: 'offers.tab', Content: OfferInbox },
  { name: 'orders', label: 'orders.title', Content: StoreOrders },
  { name: 'repairs', label: 'repairs.list', Content: StoreRepairs },
  { name: 'products', label: 'products.title', Content: OwnProducts },
  { name: 'messages', label: 'chat.title', Content: StoreConversations },
] as const satisfies { name: string; label: TextKey; Content: ComponentType }[];
