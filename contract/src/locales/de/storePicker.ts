import type { Texts } from '../../texts';

export default {
  label: 'Geschäft',
  title: 'Geschäft auswählen',
  search: 'Nach Name oder Stadt suchen',
  country: 'Land',
  change: 'Geschäft: {{store}}. Anderes wählen',
  allCountries: 'Alle Länder',
  recent: 'Zuletzt verwendet',
  all: 'Alle Geschäfte',
  none: 'Keine Geschäfte gefunden',
  noneHint: 'Versuchen Sie einen anderen Namen, eine andere Stadt oder ein anderes Land.',
  repliesIn: {
    minutes: 'Antwortet meist innerhalb von {{count}} Min.',
    hours: 'Antwortet meist innerhalb von {{count}} Std.',
    days: 'Antwortet meist innerhalb von {{count}} Tagen',
  },
} satisfies Texts['storePicker'];
