export default {
  invalid: 'Check the marked fields.',
  unreadable: 'The request couldn’t be read.',
  signedOut: 'Sign in to continue.',
  adminsOnly: 'Only an administrator can do this.',
  notFound: 'We couldn’t find that.',
  otherPartysMove: 'This step is up to the other side.',
  statusChanged: 'This has changed in the meantime, so that step is no longer possible.',
  keyReused: 'This was already sent, with other details.',
  tooLarge: 'That is too large to send.',
  tooFast: 'Too many tries. Wait a moment, then try again.',
  internal: 'Something went wrong on our side. Try again in a moment.',
};
