import { lazyScreen } from '../lazyScreen';
import { titled } from '../options';

export const supportScreens = {
  Support: {
    screen: lazyScreen(() => import('./SupportScreen')),
    linking: 'support',
    options: titled('support.title'),
  },
  NewTicket: {
    screen: lazyScreen(() => import('./NewTicketScreen')),
    linking: 'support/new',
    options: titled('support.write'),
  },
  Ticket: {
    screen: lazyScreen(() => import('./TicketScreen')),
    linking: 'support/:id',
    options: titled('support.title'),
  },
};
