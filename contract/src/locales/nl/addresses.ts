import type { Texts } from '../../texts';

export default {
  required: 'Adres vereist',
  postalCodeInvalid: 'Vul een postcode in, zoals 1012 AB.',
  tooMany: 'Je kunt {{max}} adressen bewaren. Verwijder er eerst een.',
} satisfies Texts['addresses'];
