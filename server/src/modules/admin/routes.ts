import type { adminRoutes } from '@marketplace/contract/admin';
import type { Handlers } from '../../core/handlers';
import { addReply, closeTicket } from '../support/tickets';
import { listTransactions } from '../wallet/statement';
import { listActions, readAction, recordAction } from './actions';
import { adjustWallet, listPeople, readPerson } from './people';
import {
  listStoresForReview,
  readReviewedStore,
  renameStore,
  suspendStore,
  verifyStore,
} from './stores';
import { listTicketQueue, readHandledTicket } from './tickets';
import { sendUpdate } from './updates';

export const adminHandlers: Handlers<typeof adminRoutes> = {
  listStoresForReview: ({ query }, context) => listStoresForReview(context, query),

  verifyStore: ({ caller, params: { id }, body, commit }) =>
    commit(async (tx) => {
      await verifyStore(tx, caller, id, body.name);
      return readReviewedStore(tx, id);
    }),

  suspendStore: ({ caller, params: { id }, body, commit }) =>
    commit(async (tx) => {
      await suspendStore(tx, caller, id, body.note);
      return readReviewedStore(tx, id);
    }),

  renameStore: ({ caller, params: { id }, body, commit }) =>
    commit(async (tx) => {
      await renameStore(tx, caller, id, body.name);
      return readReviewedStore(tx, id);
    }),

  listPeople: ({ query }, context) => listPeople(context, query),
  readPerson: ({ params }, context) => readPerson(context, params.id),

  listPersonsTransactions: ({ params, query }, context) =>
    listTransactions(context, params.id, query.cursor),

  adjustWallet: ({ caller, params, body, commit }) =>
    commit(async (tx) => readAction(tx, await adjustWallet(tx, caller, params.id, body))),

  listTicketQueue: ({ query }, context) => listTicketQueue(context, query),
  readQueuedTicket: ({ params }, context) => readHandledTicket(context, params.id),

  answerTicket: ({ caller, params: { id }, body, commit }) =>
    commit(async (tx) => {
      const { userId, subject: note } = await addReply(tx, id, 'support', body.body);
      await recordAction(tx, caller, { kind: 'answer_ticket', userId, recordId: id, note });
      return readHandledTicket(tx, id);
    }),

  closeTicket: ({ caller, params: { id }, commit }) =>
    commit(async (tx) => {
      const { userId, subject: note } = await closeTicket(tx, id);
      await recordAction(tx, caller, { kind: 'close_ticket', userId, recordId: id, note });
      return readHandledTicket(tx, id);
    }),

  sendUpdate: ({ caller, body, commit }) =>
    commit(async (tx) => readAction(tx, await sendUpdate(tx, caller, body))),

  listAdminActions: ({ query }, context) => listActions(context, query.cursor),
};
