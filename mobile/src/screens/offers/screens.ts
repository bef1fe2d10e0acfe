import { lazyScreen } from '../lazyScreen';
import { titled } from '../options';

export const offerScreens = {
  MyOffers: {
    screen: lazyScreen(() => import('./MyOffersScreen')),
    linking: 'offers',
    options: titled('offers.mine'),
  },
  Offer: {
    screen: lazyScreen(() => import('./OfferScreen')),
    linking: 'offers/:id',
    options: titled('offers.title'),
  },
};
