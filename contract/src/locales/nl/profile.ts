import type { Texts } from '../../texts';

export default {
  title: 'Profiel',
  balance: 'Walletsaldo',
  points: 'Spaarpunten',
  signOut: 'Uitloggen',
  myStore: 'Mijn winkel',
} satisfies Texts['profile'];
