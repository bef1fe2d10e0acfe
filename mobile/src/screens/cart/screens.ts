import { useCartCount } from '../../api/cart';
import { lazyScreen } from '../lazyScreen';
import { tabbed } from '../options';

export const cartTab = {
  screen: lazyScreen(() => import('./CartScreen')),
  linking: 'cart',
  options: tabbed('cart.title', 'cart', { useCount: useCartCount, spoken: 'checkout.items' }),
};
