import type { Texts } from '../../texts';

export default {
  emailTaken: 'Er is al een account met dit e-mailadres. Log in.',
  wrongCredentials: 'Het e-mailadres of het wachtwoord klopt niet.',
  wrongPassword: 'Dat is niet je huidige wachtwoord.',
  noPassword: 'Je logt in met een extern account en hebt hier dus geen wachtwoord.',
  resetLinkDead: 'Deze link is verlopen of al gebruikt. Vraag een nieuwe aan.',
  resetMail: {
    subject: 'Je wachtwoord voor European Marketplace',
    withLink:
      'Hallo,\n\nOpen deze link om een nieuw wachtwoord te kiezen:\n\n{{link}}\n\nHij werkt één keer en is {{minutes}} minuten geldig. Heb je er niet om gevraagd? Negeer deze e-mail dan: je wachtwoord blijft hetzelfde.',
    withoutPassword:
      'Hallo,\n\nIemand wilde je wachtwoord opnieuw instellen, maar je account heeft er geen: je logt in met een extern account. Kies ‘Doorgaan met …’ op het inlogscherm.\n\nWas jij het niet? Negeer deze e-mail dan.',
  },
  external: {
    unavailable: 'De accountaanbieder reageert niet. Probeer het zo nog eens.',
    unfinished: 'Het inloggen is niet afgerond. Begin hier opnieuw.',
    unverified: 'Bevestig eerst je e-mailadres bij de accountaanbieder.',
    usePassword:
      'Bij dit e-mailadres hoort al een account met een wachtwoord. Log in met dat wachtwoord.',
    emailHeld:
      'Dit e-mailadres hoort bij een ander extern account. Log in met het account dat je eerst gebruikte.',
    continueWith: 'Doorgaan met {{name}}',
  },
  newPassword: 'Nieuw wachtwoord',
  passwordChanged: 'Wachtwoord gewijzigd',
  forgot: {
    title: 'Wachtwoord vergeten?',
    hint: 'We mailen je een link waarmee je een nieuw wachtwoord kiest.',
    send: 'Link versturen',
    sent: 'Kijk in je mailbox',
    sentHint:
      'Als er een account is voor {{email}}, is er een link onderweg. Die is {{minutes}} minuten geldig. Kijk ook in je spammap.',
    again: 'Niets ontvangen? Probeer opnieuw',
  },
  reset: {
    title: 'Wachtwoord herstellen',
    save: 'Wachtwoord opslaan',
    footnote: 'Je wordt op al je apparaten uitgelogd.',
    doneHint: 'Log in met je nieuwe wachtwoord, hier of in de app.',
    dead: 'Deze link werkt niet meer',
    askAgain: 'Nieuwe link aanvragen',
  },
} satisfies Texts['accounts'];
