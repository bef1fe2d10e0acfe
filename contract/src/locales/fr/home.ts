import type { Texts } from '../../texts';

export default {
  title: 'Accueil',
  everything: 'Tout',
  featured: 'À la une',
  seeAll: 'Tout voir',
  empty: 'Rien en vente pour l’instant',
  emptyHint: 'Les produits apparaîtront ici dès que les boutiques en ajouteront.',
  sell: {
    title: 'Vendre un objet',
    hint: 'Proposez-le en privé à une boutique',
  },
  repair: {
    title: 'Faire réparer',
    hint: 'Demandez un devis à une boutique',
  },
} satisfies Texts['home'];
