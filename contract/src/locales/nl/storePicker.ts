import type { Texts } from '../../texts';

export default {
  label: 'Winkel',
  title: 'Kies een winkel',
  search: 'Zoek op naam of plaats',
  country: 'Land',
  change: 'Winkel: {{store}}. Kies een andere',
  allCountries: 'Alle landen',
  recent: 'Onlangs gebruikt',
  all: 'Alle winkels',
  none: 'Geen winkels gevonden',
  noneHint: 'Pas je zoekopdracht of het land aan.',
  repliesIn: {
    minutes: 'Reageert meestal binnen {{count}} min',
    hours: 'Reageert meestal binnen {{count}} uur',
    days: 'Reageert meestal binnen {{count}} dagen',
  },
} satisfies Texts['storePicker'];
