export default {
  required: 'Address required',
  postalCodeInvalid: 'Enter a postal code such as 1012 AB or 01067.',
  tooMany: 'You can keep {{max}} addresses. Remove one first.',
  add: 'Add address',
  save: 'Save address',
  remove: 'Remove',
  removeQuestion: 'Remove this address?',
  name: 'Full name',
  line1: 'Street and number',
  line2: 'Flat, floor or company',
  postalCode: 'Postal code',
  city: 'City',
};
