import type { Texts } from '../../texts';

export default {
  invalid: 'Dieser Wert ist ungültig.',
  required: 'Bitte ausfüllen.',
  tooShort: 'Verwenden Sie mindestens {{min}} Zeichen.',
  tooLong: 'Verwenden Sie höchstens {{max}} Zeichen.',
  unstorable:
    'Der Text enthält ein Zeichen, das nicht gespeichert werden kann. Bitte neu eingeben.',
  email: 'Geben Sie eine E-Mail-Adresse wie name@example.com ein.',
  country: 'Wählen Sie ein Land.',
  category: 'Wählen Sie eine Kategorie.',
  priceRange: 'Geben Sie einen Betrag von {{min, euros}} bis {{max, euros}} ein.',
  priceAmbiguous:
    'Das ist nicht eindeutig. Schreiben Sie {{thousands}} für ganze Euro oder {{withCents}} für Euro und Cent.',
} satisfies Texts['fields'];
