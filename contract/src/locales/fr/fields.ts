import type { Texts } from '../../texts';

export default {
  invalid: 'Cette valeur n’est pas valide.',
  required: 'Remplissez ce champ.',
  tooShort: 'Saisissez au moins {{min}} caractères.',
  tooLong: 'Saisissez au plus {{max}} caractères.',
  unstorable: 'Ce texte contient un caractère impossible à enregistrer. Saisissez-le à nouveau.',
  email: 'Saisissez une adresse e-mail comme nom@example.com.',
  country: 'Choisissez un pays.',
  category: 'Choisissez une catégorie.',
  priceRange: 'Saisissez un montant entre {{min, euros}} et {{max, euros}}.',
  priceAmbiguous:
    'Ce montant est ambigu. Écrivez {{thousands}} pour des euros entiers, ou {{withCents}} pour des euros et des centimes.',
} satisfies Texts['fields'];
