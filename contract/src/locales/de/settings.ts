import type { Texts } from '../../texts';

export default {
  title: 'Einstellungen',
  language: 'Sprache',
  account: 'Konto',
  signedInAs: 'Angemeldet als {{email}}',
  changeName: 'Namen ändern',
  saveName: 'Namen speichern',
  changePassword: 'Passwort ändern',
  currentPassword: 'Aktuelles Passwort',
  othersSignedOut: 'Auf Ihren anderen Geräten werden Sie abgemeldet.',
} satisfies Texts['settings'];
