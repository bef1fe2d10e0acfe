import type { Texts } from '../../texts';

export default {
  title: 'Suchen',
  field: 'Produkte suchen',
  allResults: 'Alle Ergebnisse ansehen',
  browse: 'Produkte ansehen',
  none: 'Keine Produkte gefunden',
  noneHint: 'Versuchen Sie es mit weniger Wörtern oder Filtern.',
  clear: 'Filter zurücksetzen',
  filters: {
    category: 'Kategorie',
    price: 'Preis',
    country: 'Land',
    sort: 'Sortieren',
  },
  sorts: {
    newest: 'Neueste zuerst',
    price_asc: 'Günstigste zuerst',
    price_desc: 'Teuerste zuerst',
  },
  allCategories: 'Alle Kategorien',
  lowest: 'Mindestens',
  highest: 'Höchstens',
  apply: 'Anwenden',
  boundsReversed: 'Dieser Betrag liegt unter dem Mindestpreis.',
  from: 'Ab {{min, euros}}',
  upTo: 'Bis {{max, euros}}',
  between: '{{min, euros}} bis {{max, euros}}',
} satisfies Texts['search'];
