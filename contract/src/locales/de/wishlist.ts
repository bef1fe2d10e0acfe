import type { Texts } from '../../texts';

export default {
  title: 'Wunschliste',
  save: 'Auf die Wunschliste',
  remove: '{{title}} von der Wunschliste entfernen',
  empty: 'Merken Sie sich Produkte, die Ihnen gefallen',
  emptyHint: 'Tippen Sie bei einem Produkt auf das Herz, dann steht es hier.',
} satisfies Texts['wishlist'];
