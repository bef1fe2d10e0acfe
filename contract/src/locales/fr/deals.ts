import type { Texts } from '../../texts';

export default {
  timeline: 'Historique',
  note: 'Message',
  quoted: '« {{note}} »',
  enlargePhoto: 'Agrandir la photo {{number}} sur {{total}}',
} satisfies Texts['deals'];
