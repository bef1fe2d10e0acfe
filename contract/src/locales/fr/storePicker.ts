import type { Texts } from '../../texts';

export default {
  label: 'Boutique',
  title: 'Choisir une boutique',
  search: 'Nom ou ville',
  country: 'Pays',
  change: 'Boutique : {{store}}. En choisir une autre',
  allCountries: 'Tous les pays',
  recent: 'Utilisées récemment',
  all: 'Toutes les boutiques',
  none: 'Aucune boutique trouvée',
  noneHint: 'Essayez un autre nom, une autre ville ou un autre pays.',
  repliesIn: {
    minutes: 'Répond en général sous {{count}} min',
    hours: 'Répond en général sous {{count}} h',
    days: 'Répond en général sous {{count}} jours',
  },
} satisfies Texts['storePicker'];
