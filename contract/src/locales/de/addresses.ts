import type { Texts } from '../../texts';

export default {
  required: 'Adresse erforderlich',
  postalCodeInvalid: 'Geben Sie eine Postleitzahl wie 01067 ein.',
  tooMany: 'Sie können {{max}} Adressen speichern. Entfernen Sie zuerst eine.',
  add: 'Adresse hinzufügen',
  save: 'Adresse speichern',
  remove: 'Entfernen',
  removeQuestion: 'Diese Adresse entfernen?',
  name: 'Vor- und Nachname',
  line1: 'Straße und Hausnummer',
  line2: 'Adresszusatz',
  postalCode: 'Postleitzahl',
  city: 'Ort',
} satisfies Texts['addresses'];
