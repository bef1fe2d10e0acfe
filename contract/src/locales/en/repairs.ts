export default {
  chooseService: 'Choose how the device gets to the store.',
  dateRequired: 'Choose a day for the pickup.',
  dateTooSoon: 'Choose tomorrow or a later day.',
  etaRange: 'Enter a whole number of days from {{min}} to {{max}}.',
  storeSuspended: 'This store is suspended, so nobody can quote or accept for now.',
  notice: {
    submit: 'New repair request: {{device}}',
    quote: 'Quote of {{price, euros}} for {{device}}',
    accept: 'Quote accepted: {{device}} for {{price, euros}}',
    decline: 'Repair declined: {{device}}',
    cancel: 'Repair cancelled: {{device}}',
    start: 'Repair started: {{device}}',
    ready: 'Repaired and ready: {{device}}',
    complete: 'Repair completed: {{device}}',
  },
};
