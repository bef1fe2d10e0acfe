import { lazyScreen } from '../lazyScreen';
import { titled } from '../options';

export const storeScreens = {
  MyStore: {
    screen: lazyScreen(() => import('./MyStoreScreen')),
    linking: 'my-store/:tab?',
    options: titled('profile.myStore'),
  },
};
