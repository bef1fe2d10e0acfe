export default {
  required: 'Address required',
  postalCodeInvalid: 'Enter a postal code such as 1012 AB or 01067.',
  tooMany: 'You can keep {{max}} addresses. Remove one first.',
};
