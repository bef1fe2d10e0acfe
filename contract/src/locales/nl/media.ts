import type { Texts } from '../../texts';

export default {
  noPhotos: 'Voeg minstens één foto toe.',
  tooMany: 'Je kunt maximaal {{max}} foto’s toevoegen.',
  repeated: 'Dezelfde foto staat er twee keer in.',
  empty: 'Dit bestand is leeg.',
  notAPhoto: 'Dit bestand is geen foto. Gebruik een JPEG, PNG of WebP.',
  damaged: 'Deze foto is onvolledig of beschadigd. Kies hem opnieuw of maak een nieuwe.',
  heic: 'HEIC-foto’s kunnen hier niet worden gelezen. Sla hem op als JPEG of voeg hem toe in de telefoonapp.',
  tooManyPixels: 'Deze foto heeft meer dan {{megapixels}} megapixel. Gebruik een kleinere.',
  tooManyUnused:
    'Je hebt {{max}} foto’s geüpload die nog niet worden gebruikt. Probeer het morgen opnieuw.',
  gone: 'Een foto is niet meer beschikbaar. Voeg hem opnieuw toe.',
  otherAudience:
    'Een foto kan niet tegelijk privé en openbaar zijn. Upload hem opnieuw om hem hier te gebruiken.',
} satisfies Texts['media'];
