import { lazyScreen } from '../lazyScreen';
import { titled } from '../options';

export const repairScreens = {
  MyRepairs: {
    screen: lazyScreen(() => import('./MyRepairsScreen')),
    linking: 'repairs',
    options: titled('repairs.list'),
  },
  NewRepair: {
    screen: lazyScreen(() => import('./NewRepairScreen')),
    linking: 'repairs/new',
    options: titled('repairs.request'),
  },
  Repair: {
    screen: lazyScreen(() => import('./RepairScreen')),
    linking: 'repairs/:id',
    options: titled('repairs.title'),
  },
};
