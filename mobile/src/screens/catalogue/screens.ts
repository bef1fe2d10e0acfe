import { lazyScreen } from '../lazyScreen';
import { tabbed, titled } from '../options';
import HomeScreen from './HomeScreen';

export const homeTab = {
  screen: HomeScreen,
  linking: '',
  options: tabbed('home.title', 'home'),
};

export const catalogueScreens = {
  Search: {
    screen: lazyScreen(() => import('./SearchScreen')),
    linking: 'search',
    options: titled('products.title'),
  },
  Product: {
    screen: lazyScreen(() => import('./ProductScreen')),
    linking: 'products/:id',
    options: titled('products.one'),
  },
  Wishlist: {
    screen: lazyScreen(() => import('./WishlistScreen')),
    linking: 'wishlist',
    options: titled('wishlist.title'),
  },
  NewProduct: {
    screen: lazyScreen(() => import('./NewProductScreen')),
    linking: 'products/new',
    options: titled('products.add'),
  },
  EditProduct: {
    screen: lazyScreen(() => import('./EditProductScreen')),
    linking: 'products/:id/edit',
    options: titled('products.editTitle'),
  },
};
