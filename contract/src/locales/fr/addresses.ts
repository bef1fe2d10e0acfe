import type { Texts } from '../../texts';

export default {
  required: 'Adresse requise',
  postalCodeInvalid: 'Saisissez un code postal, par exemple 75011 ou B-1000.',
  tooMany: 'Vous pouvez garder {{max}} adresses. Supprimez-en une d’abord.',
} satisfies Texts['addresses'];
