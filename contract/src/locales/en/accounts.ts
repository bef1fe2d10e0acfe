export default {
  emailTaken: 'There is already an account with this email. Sign in instead.',
  wrongCredentials: 'The email or the password is wrong.',
};
