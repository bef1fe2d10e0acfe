import type { Texts } from '../../texts';

export default {
  timeline: 'Verloop',
  quoted: '‘{{note}}’',
  enlargePhoto: 'Foto {{number}} van {{total}} vergroten',
  noteFor: 'Opmerking voor {{name}}',
  storeNote: 'Opmerking van de winkel',
  received: 'Ontvangen',
} satisfies Texts['deals'];
