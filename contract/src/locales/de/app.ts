import type { Texts } from '../../texts';

export default {
  name: 'European Marketplace',
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen',
  optional: '{{label}} (optional)',
  verified: 'Verifiziertes Geschäft',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  offline: 'Sie sind offline',
  needsConnection:
    'Dafür brauchen Sie eine Verbindung. Versuchen Sie es, sobald Sie wieder online sind.',
  noAnswer: 'Es kam keine Antwort. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  notStored: 'Noch nicht auf diesem Gerät',
  loadsWhenOnline: 'Es wird geladen, sobald Sie wieder online sind.',
  loadFailed: 'Das ließ sich nicht laden',
  notFound: {
    title: 'Nicht gefunden',
    hint: 'Der Link ist falsch oder gehört zu einem anderen Konto.',
    leave: 'Zur Startseite',
  },
  choose: 'Auswählen',
  leave: {
    question: 'Ohne Speichern verlassen?',
    warning: 'Ihre Änderungen gehen verloren.',
    confirm: 'Änderungen verwerfen',
  },
} satisfies Texts['app'];
