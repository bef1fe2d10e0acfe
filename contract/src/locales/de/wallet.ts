import type { Texts } from '../../texts';

export default {
  insufficient: 'Guthaben reicht nicht aus',
  title: 'Wallet',
  purpose: 'Zum Bezahlen in der App.',
  history: 'Verlauf',
  empty: 'Noch keine Buchungen',
  emptyHint:
    'Verkaufen Sie etwas an ein Geschäft und lassen Sie sich den Betrag in Ihr Wallet auszahlen.',
  offerPaid: 'Artikel angekauft',
  reason: {
    order_payment: 'Bestellung bezahlt',
    refund: 'Erstattung',
    offer_payout: 'Artikel an ein Geschäft verkauft',
    adjustment: 'Korrekturbuchung',
  },
} satisfies Texts['wallet'];
