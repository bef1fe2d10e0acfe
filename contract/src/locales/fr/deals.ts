import type { Texts } from '../../texts';

export default {
  timeline: 'Historique',
  quoted: '« {{note}} »',
  enlargePhoto: 'Agrandir la photo {{number}} sur {{total}}',
  noteFor: 'Message pour {{name}}',
  storeNote: 'Message de la boutique',
  received: 'Reçue',
} satisfies Texts['deals'];
