import type { Texts } from '../../texts';

export default {
  insufficient: 'Onvoldoende saldo',
  title: 'Wallet',
  purpose: 'Om in de app te besteden.',
  history: 'Transacties',
  empty: 'Nog niets bij- of afgeschreven',
  emptyHint: 'Verkoop iets aan een winkel en laat je uitbetalen in je wallet.',
  offerPaid: 'Artikel ingekocht',
  reason: {
    order_payment: 'Bestelling betaald',
    refund: 'Terugbetaling',
    offer_payout: 'Artikel aan een winkel verkocht',
    adjustment: 'Correctie',
  },
} satisfies Texts['wallet'];
