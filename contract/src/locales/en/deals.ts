export default {
  timeline: 'Timeline',
  note: 'Note',
  quoted: '“{{note}}”',
  enlargePhoto: 'Enlarge photo {{number}} of {{total}}',
};
