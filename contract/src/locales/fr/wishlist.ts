import type { Texts } from '../../texts';

export default {
  title: 'Favoris',
  save: 'Ajouter aux favoris',
  remove: 'Retirer {{title}} des favoris',
  empty: 'Enregistrez les produits qui vous plaisent',
  emptyHint: 'Touchez le cœur d’un produit pour le garder ici.',
} satisfies Texts['wishlist'];
