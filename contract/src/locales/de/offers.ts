import type { Texts } from '../../texts';

export default {
  chooseCondition: 'Wählen Sie den Zustand des Artikels.',
  counterEqualsAsking:
    'Das ist der Wunschpreis. Nehmen Sie das Angebot an oder nennen Sie einen anderen Preis.',
  calledOffNeedsNote: 'Geben Sie an, warum der Verkauf nicht zustande kommt.',
  alreadySettled: 'Dieses Angebot ist bereits abgeschlossen.',
  storeSuspended:
    'Dieses Geschäft ist gesperrt. Annehmen und Gegenangebote sind vorerst nicht möglich.',
  walletNotAllowed: 'Die Zahlung ins Wallet wurde nicht erlaubt.',
  notice: {
    submit: 'Neues Angebot: {{title}} für {{price, euros}}',
    accept: 'Angenommen: {{title}} für {{price, euros}}',
    decline: 'Abgelehnt: {{title}}',
    counter: 'Gegenangebot über {{price, euros}} für {{title}}',
    withdraw: 'Zurückgezogen: {{title}}',
    allow_wallet: 'Sie können {{title}} jetzt per Wallet bezahlen',
    forbid_wallet: '{{title}} soll vor Ort bezahlt werden',
    settle_wallet: '{{price, euros}} für {{title}} sind in Ihrem Wallet',
    settle_in_person: 'Laut Geschäft haben Sie {{price, euros}} für {{title}} erhalten',
    settle_called_off: 'Abgesagt: {{title}}',
  },
} satisfies Texts['offers'];
