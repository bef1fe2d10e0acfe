import type { supportRoutes } from '@marketplace/contract/support';
import { countAttempt, type Allowance } from '../../core/attempts';
import type { Handlers } from '../../core/handlers';
import { addReply, listTickets, openTicket, readTicket } from './tickets';

const ticketsPerPerson: Allowance = { name: 'ticket', max: 30, perMinutes: 60 };

export const supportHandlers: Handlers<typeof supportRoutes> = {
  openTicket: ({ caller, body, commit }) =>
    commit(async (tx) => {
      await countAttempt(tx, ticketsPerPerson, caller.userId);
      return readTicket(tx, await openTicket(tx, { ...body, userId: caller.userId }), caller);
    }),

  listTickets: ({ caller, query }, context) => listTickets(context, caller.userId, query.cursor),
  readTicket: ({ caller, params }, context) => readTicket(context, params.id, caller),

  replyToTicket: ({ caller, params, body, commit }) =>
    commit(async (tx) => {
      await addReply(tx, params.id, caller, body.body);
      return readTicket(tx, params.id, caller);
    }),
};
