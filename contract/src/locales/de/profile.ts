import type { Texts } from '../../texts';

export default {
  title: 'Profil',
  balance: 'Wallet-Guthaben',
  points: 'Treuepunkte',
  signOut: 'Abmelden',
} satisfies Texts['profile'];
