import type { Texts } from '../../texts';

export default {
  invalid: 'Prüfen Sie die markierten Felder.',
  unreadable: 'Die Anfrage konnte nicht gelesen werden.',
  signedOut: 'Melden Sie sich an, um fortzufahren.',
  adminsOnly: 'Das kann nur ein Administrator.',
  notFound: 'Das konnten wir nicht finden.',
  otherPartysMove: 'Dieser Schritt liegt bei der anderen Seite.',
  statusChanged: 'Der Stand hat sich inzwischen geändert. Dieser Schritt ist nicht mehr möglich.',
  keyReused: 'Das wurde bereits gesendet, mit anderen Angaben.',
  tooLarge: 'Das ist zu groß zum Senden.',
  tooFast: 'Zu viele Versuche. Warten Sie kurz und versuchen Sie es erneut.',
  internal: 'Bei uns ist etwas schiefgelaufen. Versuchen Sie es gleich noch einmal.',
  unavailable: 'Der Dienst ist gerade nicht verfügbar. Versuchen Sie es gleich noch einmal.',
  photosUnavailable:
    'Fotos können gerade nicht gespeichert oder angezeigt werden. Versuchen Sie es gleich noch einmal.',
} satisfies Texts['errors'];
