export default {
  invalid: 'This value isn’t valid.',
  required: 'Fill this in.',
  tooShort: 'Use at least {{min}} characters.',
  tooLong: 'Use at most {{max}} characters.',
  unstorable: 'This contains a character that can’t be saved. Type it again.',
  email: 'Enter an email address such as name@example.com.',
  country: 'Choose a country.',
  category: 'Choose a category.',
  priceRange: 'Enter an amount from {{min, euros}} to {{max, euros}}.',
  priceAmbiguous:
    'That can be read two ways. Write {{thousands}} for whole euros, or {{withCents}} for euros and cents.',
};
