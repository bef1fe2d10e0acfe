import type { Texts } from '../../texts';

export default {
  noPhotos: 'Ajoutez au moins une photo.',
  tooMany: 'Vous pouvez ajouter jusqu’à {{max}} photos.',
  repeated: 'La même photo figure deux fois.',
  empty: 'Ce fichier est vide.',
  notAPhoto: 'Ce fichier n’est pas une photo. Utilisez un JPEG, un PNG ou un WebP.',
  damaged: 'Cette photo est incomplète ou endommagée. Choisissez-la à nouveau ou reprenez-la.',
  heic: 'Les photos HEIC ne peuvent pas être lues ici. Enregistrez-la en JPEG ou ajoutez-la depuis l’application mobile.',
  tooManyPixels: 'Cette photo dépasse {{megapixels}} mégapixels. Utilisez-en une plus petite.',
  tooManyUnused: 'Vous avez envoyé {{max}} photos encore inutilisées. Réessayez demain.',
  gone: 'Une photo n’est plus disponible. Ajoutez-la à nouveau.',
  otherAudience:
    'Une photo ne peut pas être à la fois privée et publique. Envoyez-la à nouveau pour l’utiliser ici.',
} satisfies Texts['media'];
