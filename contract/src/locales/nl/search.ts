import type { Texts } from '../../texts';

export default {
  title: 'Zoeken',
  field: 'Producten zoeken',
  allResults: 'Alle resultaten bekijken',
  browse: 'Producten bekijken',
  none: 'Geen producten gevonden',
  noneHint: 'Probeer minder woorden of minder filters.',
  clear: 'Filters wissen',
  filters: {
    category: 'Categorie',
    price: 'Prijs',
    country: 'Land',
    sort: 'Sorteren',
  },
  sorts: {
    newest: 'Nieuwste eerst',
    price_asc: 'Laagste prijs eerst',
    price_desc: 'Hoogste prijs eerst',
  },
  allCategories: 'Alle categorieën',
  lowest: 'Minimaal',
  highest: 'Maximaal',
  apply: 'Toepassen',
  boundsReversed: 'Dit bedrag is lager dan het minimum.',
  from: 'Vanaf {{min, euros}}',
  upTo: 'Tot {{max, euros}}',
  between: '{{min, euros}} tot {{max, euros}}',
} satisfies Texts['search'];
