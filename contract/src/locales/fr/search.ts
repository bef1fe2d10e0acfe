import type { Texts } from '../../texts';

export default {
  title: 'Rechercher',
  field: 'Trouver un produit',
  allResults: 'Voir tous les résultats',
  browse: 'Parcourir les produits',
  none: 'Aucun produit trouvé',
  noneHint: 'Essayez avec moins de mots ou de filtres.',
  clear: 'Effacer les filtres',
  filters: {
    category: 'Catégorie',
    price: 'Prix',
    country: 'Pays',
    sort: 'Trier',
  },
  sorts: {
    newest: 'Plus récents',
    price_asc: 'Prix croissant',
    price_desc: 'Prix décroissant',
  },
  allCategories: 'Toutes les catégories',
  lowest: 'Minimum',
  highest: 'Maximum',
  apply: 'Appliquer',
  boundsReversed: 'Ce montant est inférieur au minimum.',
  from: 'Dès {{min, euros}}',
  upTo: 'Jusqu’à {{max, euros}}',
  between: '{{min, euros}} à {{max, euros}}',
} satisfies Texts['search'];
