import type { Texts } from '../../texts';

export default {
  required: 'Adresse erforderlich',
  postalCodeInvalid: 'Geben Sie eine Postleitzahl wie 01067 ein.',
  tooMany: 'Sie können {{max}} Adressen speichern. Entfernen Sie zuerst eine.',
} satisfies Texts['addresses'];
