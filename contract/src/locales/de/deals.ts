import type { Texts } from '../../texts';

export default {
  timeline: 'Verlauf',
  note: 'Notiz',
  quoted: '„{{note}}“',
  enlargePhoto: 'Foto {{number}} von {{total}} vergrößern',
} satisfies Texts['deals'];
