export default {
  choose: 'Choose a store.',
  ownStore: 'This is your own store. Choose another.',
  notTaking: {
    offers: 'This store isn’t taking offers now. Choose another; everything else is kept.',
    repairs: 'This store isn’t taking repairs now. Choose another; everything else is kept.',
  },
};
