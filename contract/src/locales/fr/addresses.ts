import type { Texts } from '../../texts';

export default {
  required: 'Adresse requise',
  postalCodeInvalid: 'Saisissez un code postal, par exemple 75011 ou B-1000.',
  tooMany: 'Vous pouvez garder {{max}} adresses. Supprimez-en une d’abord.',
  add: 'Ajouter une adresse',
  save: 'Enregistrer l’adresse',
  remove: 'Supprimer',
  removeQuestion: 'Supprimer cette adresse ?',
  name: 'Nom complet',
  line1: 'Numéro et rue',
  line2: 'Complément d’adresse',
  postalCode: 'Code postal',
  city: 'Ville',
} satisfies Texts['addresses'];
