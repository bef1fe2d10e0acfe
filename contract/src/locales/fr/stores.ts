import type { Texts } from '../../texts';

export default {
  choose: 'Choisissez une boutique.',
  ownStore: 'C’est votre propre boutique. Choisissez-en une autre.',
  notTaking: {
    offers:
      'Cette boutique n’accepte pas d’offres pour le moment. Choisissez-en une autre ; le reste est conservé.',
    repairs:
      'Cette boutique n’accepte pas de réparations pour le moment. Choisissez-en une autre ; le reste est conservé.',
  },
} satisfies Texts['stores'];
