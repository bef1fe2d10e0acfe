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
} satisfies Texts['checkout'];
