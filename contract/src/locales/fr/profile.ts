import type { Texts } from '../../texts';

export default {
  title: 'Profil',
  balance: 'Solde du portefeuille',
  points: 'Points de fidélité',
  signOut: 'Se déconnecter',
  myStore: 'Ma boutique',
} satisfies Texts['profile'];
