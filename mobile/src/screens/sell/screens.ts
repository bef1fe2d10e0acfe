import { lazyScreen } from '../lazyScreen';
import { tabbed } from '../options';

export const sellTab = {
  screen: lazyScreen(() => import('./SellScreen')),
  linking: 'sell',
  options: tabbed('sell.tab', 'pricetag'),
};
