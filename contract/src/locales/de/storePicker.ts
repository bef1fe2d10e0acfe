import type { Texts } from '../../texts';

export default {
  label: 'Geschäft',
  title: 'Geschäft auswählen',
  search: 'Name oder Ort',
  country: 'Land',
  change: 'Geschäft: {{store}}. Anderes wählen',
  allCountries: 'Alle Länder',
  recent: 'Zuletzt verwendet',
  all: 'Alle Geschäfte',
  none: 'Keine Geschäfte gefunden',
  noneHint: 'Ändern Sie die Suche oder das Land.',
  repliesIn: {
    minutes: 'Antwortet meist innerhalb von {{count}} Min.',
    hours: 'Antwortet meist innerhalb von {{count}} Std.',
    days: 'Antwortet meist innerhalb von {{count}} Tagen',
  },
} satisfies Texts['storePicker'];
