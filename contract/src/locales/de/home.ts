import type { Texts } from '../../texts';

export default {
  title: 'Start',
  everything: 'Alles',
  featured: 'Im Schaufenster',
  seeAll: 'Alle ansehen',
  empty: 'Noch nichts im Verkauf',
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
