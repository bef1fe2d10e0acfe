import type { Texts } from '../../texts';

export default {
  isClosed:
    'Diese Anfrage ist geschlossen. Schreiben Sie eine neue, wenn Sie weitere Hilfe brauchen.',
  isFull: 'Diese Anfrage ist zu lang geworden. Fahren Sie in einer neuen fort.',
  notice: {
    answered: 'Der Support hat geantwortet: {{subject}}',
    closed: 'Der Support hat Ihre Anfrage geschlossen: {{subject}}',
  },
  title: 'Support',
  write: 'An den Support schreiben',
  empty: 'Wie können wir helfen?',
  emptyHint:
    'Schreiben Sie uns zu einem Angebot, einer Bestellung oder Ihrem Konto. Unsere Antworten erscheinen hier.',
  subject: 'Betreff',
  message: 'Nachricht',
  messageHint:
    'Der Support sieht Ihre Angebote und Chats nicht. Nennen Sie daher das Geschäft und was passiert ist.',
  send: 'Senden',
  reply: 'Ihre Antwort',
  replySent: 'Ihre Antwort wurde gesendet.',
  you: 'Sie',
  status: {
    open: 'Wartet auf Antwort',
    answered: 'Beantwortet',
    closed: 'Geschlossen',
  },
  dispute: 'Kein Geld erhalten? Support fragen',
  disputeSubject: 'Zahlung von {{name}} für {{title}}',
} satisfies Texts['support'];
