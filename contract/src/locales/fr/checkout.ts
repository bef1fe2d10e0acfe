import type { Texts } from '../../texts';

export default {
  chooseMethod: 'Choisissez l’un des moyens de paiement proposés.',
  emptyCart: 'Votre panier est vide.',
  notEnoughStock: 'Tout n’est plus en stock. Vous n’avez pas été débité.',
  onlyLeft: 'Il n’en reste que {{stock}}. Réduisez la quantité dans le panier.',
  totalChanged:
    'Un prix a changé ou un article est épuisé. Le total est maintenant de {{total, euros}}. Vous n’avez pas été débité.',
  providerDown: 'Le service de paiement ne répond pas. Réessayez dans un instant.',
  badSignature: 'La signature ne correspond pas.',
  title: 'Paiement',
  begin: 'Commander',
  method: 'Moyen de paiement',
  onProviderPage: 'Sur la page du service de paiement',
  balance: 'Solde : {{balance, euros}}',
  pay: 'Payer {{total, euros}}',
  leftOut: 'Indisponible, donc hors de cette commande',
  severalOrders: 'Un paiement, {{orders}} commandes : une par boutique.',
  seeOrders: 'Si vous venez de payer, retrouvez votre achat dans vos commandes.',
  items_one: '{{count}} article',
  items_other: '{{count}} articles',
} satisfies Texts['checkout'];
