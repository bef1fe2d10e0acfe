import type { Texts } from '../../texts';

export default {
  stockRange: 'Saisissez un nombre entier de {{min}} à {{max}}.',
  needsStore: 'Ouvrez une boutique avant d’ajouter des produits.',
  stockMoved:
    'Le stock a changé pendant votre modification : il est maintenant de {{stock}}. Vérifiez votre chiffre, puis enregistrez à nouveau.',
} satisfies Texts['products'];
