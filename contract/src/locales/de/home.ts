import type { Texts } from '../../texts';

export default {
  title: 'Start',
  everything: 'Alles',
  featured: 'Empfohlen',
  seeAll: 'Alle ansehen',
  empty: 'Noch keine Produkte',
  emptyHint: 'Produkte erscheinen hier, sobald Geschäfte sie einstellen.',
  sell: {
    title: 'Etwas verkaufen',
    hint: 'Privat einem Geschäft anbieten',
  },
  repair: {
    title: 'Reparieren lassen',
    hint: 'Kostenvoranschlag anfragen',
  },
} satisfies Texts['home'];
