import { lazyScreen } from '../lazyScreen';
import { titled } from '../options';

export const orderScreens = {
  Checkout: {
    screen: lazyScreen(() => import('./CheckoutScreen')),
    linking: 'checkout',
    options: titled('checkout.title'),
  },
  Orders: {
    screen: lazyScreen(() => import('./OrdersScreen')),
    linking: 'orders',
    options: titled('orders.title'),
  },
  Order: {
    screen: lazyScreen(() => import('./OrderScreen')),
    linking: 'orders/:id',
    options: titled('orders.one'),
  },
};
