export default {
  stockRange: 'Enter a whole number from {{min}} to {{max}}.',
  needsStore: 'Open a store before you add products.',
  stockMoved:
    'The stock changed while you were editing and is now {{stock}}. Check your number, then save again.',
};
