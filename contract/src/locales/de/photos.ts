import type { Texts } from '../../texts';

export default {
  label: 'Fotos',
  count: '{{number}} von {{total}}',
  camera: 'Kamera',
  library: 'Fotos auswählen',
  cover: 'Titelbild',
  nth: 'Foto {{number}}',
  enlarge: 'Foto {{number}} vergrößern',
  remove: 'Foto {{number}} entfernen',
  retry: 'Foto {{number}} erneut hochladen',
  uploading: 'Foto {{number}} wird hochgeladen',
  notUploaded: 'Ein Foto wurde nicht hochgeladen.',
  waitsForConnection: 'Ihre Fotos werden hochgeladen, sobald Sie wieder online sind.',
  incomplete: 'Nicht alle Fotos sind angekommen. Prüfen Sie sie und versuchen Sie es erneut.',
  refused: '{{name}} wurde nicht hinzugefügt. {{reason}}',
  makeCover: 'Als Titelbild',
  moveEarlier: 'Nach vorn',
  moveLater: 'Nach hinten',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  cameraDenied:
    'Zum Fotografieren braucht die App Ihre Kamera. Erlauben Sie das in den Einstellungen oder wählen Sie ein vorhandenes Foto.',
  openSettings: 'Einstellungen öffnen',
  pickFailed: 'Die Fotos ließen sich nicht öffnen. Versuchen Sie es erneut oder wählen Sie andere.',
} satisfies Texts['photos'];
