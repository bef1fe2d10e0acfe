export default {
  title: 'Home',
  everything: 'All',
  featured: 'Featured',
  seeAll: 'See all',
  empty: 'Nothing on sale yet',
  emptyHint: 'Products appear here as stores add them.',
  sell: {
    title: 'Sell an item',
    hint: 'Offer it privately to one store',
  },
  repair: {
    title: 'Get a repair',
    hint: 'Ask a store for a quote',
  },
};
