import type { Texts } from '../../texts';

export default {
  title: 'Paramètres',
  language: 'Langue',
  account: 'Compte',
  signedInAs: 'Session ouverte avec {{email}}',
  changeName: 'Modifier le nom',
  saveName: 'Enregistrer le nom',
  changePassword: 'Modifier le mot de passe',
  currentPassword: 'Mot de passe actuel',
  othersSignedOut: 'Vos autres appareils seront déconnectés.',
} satisfies Texts['settings'];
