import type { Texts } from '../../texts';

export default {
  isClosed:
    'Diese Anfrage ist geschlossen. Schreiben Sie eine neue, wenn Sie weitere Hilfe brauchen.',
  isFull: 'Diese Anfrage ist zu lang geworden. Fahren Sie in einer neuen fort.',
  notice: {
    answered: 'Der Support hat geantwortet: {{subject}}',
    closed: 'Der Support hat Ihre Anfrage geschlossen: {{subject}}',
  },
} satisfies Texts['support'];
