import { lazyScreen } from '../lazyScreen';
import { tabbed } from '../options';

export const profileTab = {
  screen: lazyScreen(() => import('./ProfileScreen')),
  linking: 'profile',
  options: tabbed('profile.title', 'person'),
};
