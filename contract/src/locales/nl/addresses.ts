import type { Texts } from '../../texts';

export default {
  required: 'Adres vereist',
  postalCodeInvalid: 'Vul een postcode in, zoals 1012 AB.',
  tooMany: 'Je kunt {{max}} adressen bewaren. Verwijder er eerst een.',
  add: 'Adres toevoegen',
  save: 'Adres opslaan',
  remove: 'Verwijderen',
  removeQuestion: 'Dit adres verwijderen?',
  name: 'Voor- en achternaam',
  line1: 'Straat en huisnummer',
  line2: 'Toevoeging',
  postalCode: 'Postcode',
  city: 'Plaats',
} satisfies Texts['addresses'];
