export default {
  label: 'Store',
  title: 'Choose a store',
  search: 'Search by name or city',
  country: 'Country',
  change: 'Store: {{store}}. Choose another',
  allCountries: 'All countries',
  recent: 'Recently used',
  all: 'All stores',
  none: 'No stores found',
  noneHint: 'Try another name, city or country.',
  repliesIn: {
    minutes: 'Usually replies within {{count}} min',
    hours: 'Usually replies within {{count}} h',
    days: 'Usually replies within {{count}} days',
  },
};
