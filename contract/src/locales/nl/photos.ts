import type { Texts } from '../../texts';

export default {
  label: 'Foto’s',
  count: '{{number}} van {{total}}',
  camera: 'Foto maken',
  library: 'Foto’s kiezen',
  cover: 'Hoofdfoto',
  nth: 'Foto {{number}}',
  enlarge: 'Foto {{number}} vergroten',
  remove: 'Foto {{number}} verwijderen',
  retry: 'Foto {{number}} opnieuw uploaden',
  uploading: 'Foto {{number}} wordt geüpload',
  notUploaded: 'Een foto is niet geüpload.',
  waitsForConnection: 'Je foto’s worden geüpload zodra je weer online bent.',
  incomplete: 'Niet alle foto’s zijn aangekomen. Controleer ze en probeer het opnieuw.',
  refused: '{{name}} is niet toegevoegd. {{reason}}',
  makeCover: 'Als hoofdfoto',
  moveEarlier: 'Naar voren',
  moveLater: 'Naar achteren',
  previous: 'Vorige foto',
  next: 'Volgende foto',
  zoomIn: 'Inzoomen',
  zoomOut: 'Uitzoomen',
  cameraDenied:
    'Om een foto te maken heeft de app je camera nodig. Sta dat toe in Instellingen, of kies een foto die je al hebt.',
  openSettings: 'Instellingen openen',
  pickFailed: 'De foto’s konden niet worden geopend. Probeer het opnieuw of kies andere.',
} satisfies Texts['photos'];
