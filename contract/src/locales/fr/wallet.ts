import type { Texts } from '../../texts';

export default {
  insufficient: 'Solde insuffisant',
  title: 'Portefeuille',
  purpose: 'À dépenser dans l’application.',
  history: 'Historique',
  empty: 'Aucun mouvement pour l’instant',
  emptyHint: 'Vendez un article à une boutique et faites-vous payer sur votre portefeuille.',
  offerPaid: 'Article racheté à un particulier',
  reason: {
    order_payment: 'Commande payée',
    refund: 'Remboursement',
    offer_payout: 'Article vendu à une boutique',
    adjustment: 'Ajustement',
  },
} satisfies Texts['wallet'];
