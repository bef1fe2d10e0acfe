export default {
  title: 'Profile',
  balance: 'Wallet balance',
  points: 'Loyalty points',
  signOut: 'Sign out',
  myStore: 'My store',
};
