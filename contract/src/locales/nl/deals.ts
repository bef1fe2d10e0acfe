import type { Texts } from '../../texts';

export default {
  timeline: 'Verloop',
  note: 'Opmerking',
  quoted: '‘{{note}}’',
  enlargePhoto: 'Foto {{number}} van {{total}} vergroten',
} satisfies Texts['deals'];
