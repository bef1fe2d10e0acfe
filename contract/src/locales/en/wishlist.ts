export default {
  title: 'Wishlist',
  save: 'Save to wishlist',
  remove: 'Remove {{title}} from wishlist',
  empty: 'Save products you like',
  emptyHint: 'Tap the heart on a product to keep it here.',
};
