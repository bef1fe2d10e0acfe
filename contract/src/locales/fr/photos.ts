import type { Texts } from '../../texts';

export default {
  label: 'Photos',
  count: '{{number}} sur {{total}}',
  camera: 'Appareil photo',
  library: 'Galerie',
  cover: 'Couverture',
  nth: 'Photo {{number}}',
  enlarge: 'Agrandir la photo {{number}}',
  remove: 'Retirer la photo {{number}}',
  retry: 'Renvoyer la photo {{number}}',
  uploading: 'Envoi de la photo {{number}}',
  notUploaded: 'Une photo n’a pas été envoyée.',
  waitsForConnection: 'Vos photos seront envoyées au retour de la connexion.',
  incomplete: 'Certaines photos ne sont pas passées. Vérifiez-les, puis réessayez.',
  refused: '{{name}} n’a pas été ajouté. {{reason}}',
  makeCover: 'En couverture',
  moveEarlier: 'Placer avant',
  moveLater: 'Placer après',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  cameraDenied:
    'Pour prendre une photo, l’application a besoin de l’appareil photo. Autorisez-le dans les réglages, ou choisissez une photo existante.',
  openSettings: 'Ouvrir les réglages',
  pickFailed: 'Impossible d’ouvrir les photos. Réessayez ou choisissez-en d’autres.',
} satisfies Texts['photos'];
