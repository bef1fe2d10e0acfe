import type { Texts } from '../../texts';

export default {
  title: 'Instellingen',
  language: 'Taal',
  account: 'Account',
  signedInAs: 'Ingelogd als {{email}}',
  changeName: 'Naam wijzigen',
  saveName: 'Naam opslaan',
  changePassword: 'Wachtwoord wijzigen',
  currentPassword: 'Huidig wachtwoord',
  othersSignedOut: 'Je wordt op je andere apparaten uitgelogd.',
} satisfies Texts['settings'];
