import type { Texts } from '../../texts';

export default {
  timeline: 'Verlauf',
  quoted: '„{{note}}“',
  enlargePhoto: 'Foto {{number}} von {{total}} vergrößern',
  noteFor: 'Hinweis für {{name}}',
  storeNote: 'Hinweis des Geschäfts',
  received: 'Eingegangen',
} satisfies Texts['deals'];
