export default {
  title: 'Settings',
  language: 'Language',
  account: 'Account',
  signedInAs: 'Signed in as {{email}}',
  changeName: 'Change name',
  saveName: 'Save name',
  changePassword: 'Change password',
  currentPassword: 'Current password',
  othersSignedOut: 'This signs you out on your other devices.',
};
