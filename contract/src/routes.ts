import { accountRoutes } from './accounts';
import { categoryRoutes } from './categories';
import { healthRoutes } from './health';
import { mediaRoutes } from './media';
import { offerRoutes } from './offers';
import { storeRoutes } from './stores';
import { walletRoutes } from './wallet';

/** Every route. The app imports an area's own instead, so that a screen loads only what it uses. */
export const routes = {
  ...accountRoutes,
  ...categoryRoutes,
  ...healthRoutes,
  ...mediaRoutes,
  ...offerRoutes,
  ...storeRoutes,
  ...walletRoutes,
};
export type RouteName = keyof typeof routes;
