import type { Texts } from '../../texts';

export default {
  noPhotos: 'Fügen Sie mindestens ein Foto hinzu.',
  tooMany: 'Sie können bis zu {{max}} Fotos hinzufügen.',
  repeated: 'Dasselbe Foto ist zweimal enthalten.',
  empty: 'Diese Datei ist leer.',
  notAPhoto: 'Diese Datei ist kein Foto. Verwenden Sie JPEG, PNG oder WebP.',
  damaged:
    'Dieses Foto ist unvollständig oder beschädigt. Wählen Sie es erneut oder nehmen Sie ein neues auf.',
  heic: 'HEIC-Fotos können hier nicht gelesen werden. Speichern Sie es als JPEG oder fügen Sie es in der Handy-App hinzu.',
  tooManyPixels: 'Dieses Foto hat mehr als {{megapixels}} Megapixel. Verwenden Sie ein kleineres.',
  tooManyUnused:
    'Sie haben {{max}} Fotos hochgeladen, die noch nicht verwendet werden. Versuchen Sie es morgen erneut.',
  gone: 'Ein Foto ist nicht mehr verfügbar. Fügen Sie es erneut hinzu.',
  otherAudience:
    'Ein Foto kann nicht privat und öffentlich zugleich sein. Laden Sie es dafür erneut hoch.',
} satisfies Texts['media'];
