import type { Texts } from '../../texts';

export default {
  emailTaken: 'Mit dieser E-Mail-Adresse gibt es schon ein Konto. Melden Sie sich an.',
  wrongCredentials: 'E-Mail-Adresse oder Passwort ist falsch.',
  wrongPassword: 'Das ist nicht Ihr aktuelles Passwort.',
  noPassword: 'Sie melden sich über ein externes Konto an und haben hier kein Passwort.',
  resetLinkDead:
    'Dieser Link ist abgelaufen oder wurde schon verwendet. Fordern Sie einen neuen an.',
  resetMail: {
    subject: 'Ihr Passwort für European Marketplace',
    withLink:
      'Guten Tag,\n\nöffnen Sie diesen Link, um ein neues Passwort zu wählen:\n\n{{link}}\n\nEr ist {{minutes}} Minuten gültig und funktioniert nur einmal. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail: Ihr Passwort bleibt unverändert.',
    withoutPassword:
      'Guten Tag,\n\njemand wollte Ihr Passwort zurücksetzen, doch Ihr Konto hat keines: Sie melden sich über ein externes Konto an. Wählen Sie bei der Anmeldung „Weiter mit …“.\n\nFalls die Anfrage nicht von Ihnen kam, ignorieren Sie diese E-Mail.',
  },
  external: {
    unavailable: 'Der Kontoanbieter antwortet nicht. Versuchen Sie es gleich noch einmal.',
    unfinished: 'Diese Anmeldung wurde nicht abgeschlossen. Starten Sie sie hier erneut.',
    unverified: 'Bestätigen Sie zuerst Ihre E-Mail-Adresse beim Kontoanbieter.',
    usePassword:
      'Zu dieser E-Mail-Adresse gibt es schon ein Konto mit Passwort. Melden Sie sich mit diesem Passwort an.',
    emailHeld:
      'Diese E-Mail-Adresse gehört zu einem anderen externen Konto. Melden Sie sich mit dem zuerst verwendeten an.',
    continueWith: 'Weiter mit {{name}}',
  },
  newPassword: 'Neues Passwort',
  passwordChanged: 'Passwort geändert',
  forgot: {
    title: 'Passwort vergessen?',
    hint: 'Wir senden Ihnen per E-Mail einen Link, mit dem Sie ein neues Passwort festlegen.',
    send: 'Link senden',
    sent: 'Prüfen Sie Ihr Postfach',
    sentHint:
      'Wenn es zu {{email}} ein Konto gibt, ist ein Link unterwegs. Er gilt {{minutes}} Minuten. Sehen Sie auch im Spam-Ordner nach.',
    again: 'Nichts erhalten? Erneut versuchen',
  },
  reset: {
    title: 'Passwort zurücksetzen',
    save: 'Passwort speichern',
    footnote: 'Sie werden auf allen Geräten abgemeldet.',
    doneHint: 'Melden Sie sich mit dem neuen Passwort an, hier oder in der App.',
    dead: 'Dieser Link gilt nicht mehr',
    askAgain: 'Neuen Link anfordern',
  },
} satisfies Texts['accounts'];
