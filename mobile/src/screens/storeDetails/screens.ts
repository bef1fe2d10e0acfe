import { lazyScreen } from '../lazyScreen';
import { titled } from '../options';

export const storeDetailsScreens = {
  StoreDetails: {
    screen: lazyScreen(() => import('./StoreDetailsScreen')),
    linking: 'store-details',
    options: titled('myStore.details'),
  },
};
