import type { Texts } from '../../texts';

export default {
  title: 'Profil',
  balance: 'Wallet-Guthaben',
  points: 'Treuepunkte',
  signOut: 'Abmelden',
  myStore: 'Mein Geschäft',
} satisfies Texts['profile'];
