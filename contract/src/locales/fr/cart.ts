import type { Texts } from '../../texts';

export default {
  quantityRange: 'Choisissez un nombre entier jusqu’à {{max}}.',
  ownProduct: 'Vous ne pouvez pas acheter dans votre propre boutique.',
  notOnSale: 'Ce produit n’est plus en vente.',
  soldOut: 'Ce produit est épuisé.',
  full: 'Votre panier contient au plus {{max}} produits différents. Commandez ou retirez-en un d’abord.',
} satisfies Texts['cart'];
