import { accountRoutes } from './accounts';
import { addressRoutes } from './addresses';
import { adminRoutes } from './admin';
import { adminDealRoutes } from './adminDeals';
import { cartRoutes } from './cart';
import { categoryRoutes } from './categories';
import { erasureRoutes } from './erasure';
import { externalSignInRoutes } from './externalSignIn';
import { chatRoutes } from './chat';
import { healthRoutes } from './health';
import { mediaRoutes } from './media';
import { notificationRoutes } from './notifications';
import { offerRoutes } from './offers';
import { orderRoutes } from './orders';
import { ownStoreRoutes } from './ownStore';
import { repairRoutes } from './repairs';
import { productRoutes } from './products';
import { storeRoutes } from './stores';
import { supportRoutes } from './support';
import { walletRoutes } from './wallet';

/** Every route. The app imports an area's own instead, so that a screen loads only what it uses. */
export const routes = {
  ...accountRoutes,
  ...addressRoutes,
  ...adminRoutes,
  ...adminDealRoutes,
  ...cartRoutes,
  ...categoryRoutes,
  ...erasureRoutes,
  ...externalSignInRoutes,
  ...chatRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...notificationRoutes,
  ...offerRoutes,
  ...orderRoutes,
  ...ownStoreRoutes,
  ...repairRoutes,
  ...productRoutes,
  ...storeRoutes,
  ...supportRoutes,
  ...walletRoutes,
};
export type RouteName = keyof typeof routes;
