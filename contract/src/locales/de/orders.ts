import type { Texts } from '../../texts';

export default {
  numbered: 'Bestellung {{number}}',
  soldBy: 'Verkauft von',
  shipTo: 'Lieferadresse',
  refundPending: 'Die Erstattung ist unterwegs.',
  noReceipt: 'Einen Beleg gibt es nur für bezahlte Bestellungen.',
  status: {
    pending_payment: 'Zahlung offen',
    paid: 'Bezahlt',
    shipped: 'Versandt',
    delivered: 'Zugestellt',
    cancelled: 'Storniert',
    refunded: 'Erstattet',
  },
  method: {
    card: 'Karte',
    external_wallet: 'Externes Wallet',
    app_wallet: 'App-Wallet',
  },
  payment: {
    processing: 'Ihre Zahlung wird noch bearbeitet. Sie müssen nicht erneut zahlen.',
  },
  notice: {
    pay: 'Bestellung {{number}} ist bezahlt: {{total, euros}}',
    expire: 'Bestellung {{number}} wurde nicht rechtzeitig bezahlt und ist storniert',
    ship: 'Bestellung {{number}} wurde versandt',
    deliver: 'Bestellung {{number}} wurde zugestellt',
    cancel: 'Bestellung {{number}} wurde storniert',
    refund: 'Der Support erstattet Bestellung {{number}}',
    return_money: '{{total, euros}} für Bestellung {{number}} wurden erstattet',
    surplus: 'Sie haben {{total, euros}} zu viel gezahlt. Der Betrag wurde erstattet',
  },
  receipt: {
    title: 'Beleg zur Bestellung {{number}}',
    paid: 'Bezahlt am {{date}} · {{method}}',
    refunded: 'Vollständig erstattet am {{date}}',
    item: 'Artikel',
    quantity: 'Menge',
    unitPrice: 'Einzelpreis',
    amount: 'Betrag',
  },
} satisfies Texts['orders'];
