import type { Texts } from '../../texts';

export default {
  numbered: 'Bestelling {{number}}',
  soldBy: 'Verkocht door',
  shipTo: 'Bezorgadres',
  refundPending: 'De terugbetaling is onderweg.',
  noReceipt: 'Alleen een betaalde bestelling heeft een bon.',
  status: {
    pending_payment: 'Wacht op betaling',
    paid: 'Betaald',
    shipped: 'Verzonden',
    delivered: 'Bezorgd',
    cancelled: 'Geannuleerd',
    refunded: 'Terugbetaald',
  },
  method: {
    card: 'Kaart',
    external_wallet: 'Externe wallet',
    app_wallet: 'App-wallet',
  },
  payment: {
    processing: 'Je betaling wordt nog verwerkt. Je hoeft niet opnieuw te betalen.',
  },
  notice: {
    pay: 'Bestelling {{number}} is betaald: {{total, euros}}',
    expire: 'Bestelling {{number}} is niet op tijd betaald en is geannuleerd',
    ship: 'Bestelling {{number}} is verzonden',
    deliver: 'Bestelling {{number}} is bezorgd',
    cancel: 'Bestelling {{number}} is geannuleerd',
    refund: 'Support betaalt bestelling {{number}} terug',
    return_money: '{{total, euros}} is terugbetaald voor bestelling {{number}}',
    surplus: 'Je hebt {{total, euros}} te veel betaald. Dat is terugbetaald',
  },
  receipt: {
    title: 'Bon voor bestelling {{number}}',
    paid: 'Betaald op {{date}} · {{method}}',
    refunded: 'Volledig terugbetaald op {{date}}',
    item: 'Artikel',
    quantity: 'Aantal',
    unitPrice: 'Stukprijs',
    amount: 'Bedrag',
  },
} satisfies Texts['orders'];
