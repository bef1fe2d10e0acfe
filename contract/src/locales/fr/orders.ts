import type { Texts } from '../../texts';

export default {
  numbered: 'Commande {{number}}',
  soldBy: 'Vendu par',
  shipTo: 'Adresse de livraison',
  refundPending: 'Le remboursement est en cours.',
  noReceipt: 'Seule une commande payée a un reçu.',
  status: {
    pending_payment: 'Paiement en attente',
    paid: 'Payée',
    shipped: 'Expédiée',
    delivered: 'Livrée',
    cancelled: 'Annulée',
    refunded: 'Remboursée',
  },
  method: {
    card: 'Carte',
    external_wallet: 'Portefeuille externe',
    app_wallet: 'Portefeuille de l’app',
  },
  payment: {
    processing: 'Votre paiement est en cours de traitement. Inutile de payer à nouveau.',
  },
  notice: {
    pay: 'La commande {{number}} est payée : {{total, euros}}',
    expire: 'La commande {{number}}, non payée à temps, est annulée',
    ship: 'La commande {{number}} a été expédiée',
    deliver: 'La commande {{number}} a été livrée',
    cancel: 'La commande {{number}} a été annulée',
    refund: 'L’assistance rembourse la commande {{number}}',
    return_money: '{{total, euros}} remboursés pour la commande {{number}}',
    surplus: 'Vous avez payé {{total, euros}} en trop. Ce montant a été remboursé',
  },
  receipt: {
    title: 'Reçu de la commande {{number}}',
    paid: 'Payée le {{date}} · {{method}}',
    refunded: 'Remboursée intégralement le {{date}}',
    item: 'Article',
    quantity: 'Qté',
    unitPrice: 'Prix unitaire',
    amount: 'Montant',
  },
} satisfies Texts['orders'];
