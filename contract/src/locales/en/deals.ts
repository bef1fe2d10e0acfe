export default {
  timeline: 'Timeline',
  quoted: '“{{note}}”',
  enlargePhoto: 'Enlarge photo {{number}} of {{total}}',
  noteFor: 'Note for {{name}}',
  storeNote: 'The store’s note',
  received: 'Received',
};
