export default {
  emailTaken: 'There is already an account with this email. Sign in instead.',
  wrongCredentials: 'The email or the password is wrong.',
  wrongPassword: 'That isn’t your current password.',
  noPassword: 'You sign in through an outside account, so you have no password here.',
  resetLinkDead: 'This link has expired or was already used. Ask for a new one.',
  resetMail: {
    subject: 'Your European Marketplace password',
    withLink:
      'Hello,\n\nOpen this link to choose a new password:\n\n{{link}}\n\nIt works once, for {{minutes}} minutes. If you didn’t ask for it, ignore this email: your password stays as it is.',
    withoutPassword:
      'Hello,\n\nSomeone asked to reset your password, but your account has none: you sign in through an outside account. Choose “Continue with …” on the sign-in screen.\n\nIf it wasn’t you who asked, ignore this email.',
  },
  external: {
    unavailable: 'The account provider isn’t answering. Try again in a moment.',
    unfinished: 'That sign-in wasn’t completed. Start it again here.',
    unverified: 'Verify your email address with the account provider first.',
    usePassword: 'This email already has an account with a password. Sign in with that password.',
    emailHeld:
      'This email belongs to another outside account. Sign in with the one that you used first.',
    continueWith: 'Continue with {{name}}',
  },
  newPassword: 'New password',
  passwordChanged: 'Password changed',
  forgot: {
    title: 'Forgot password?',
    hint: 'We’ll email you a link to choose a new one.',
    send: 'Send link',
    sent: 'Check your email',
    sentHint:
      'If {{email}} has an account, a link is on its way. It works for {{minutes}} minutes. Look in your spam folder too.',
    again: 'Nothing came? Try again',
  },
  reset: {
    title: 'Reset password',
    save: 'Save password',
    footnote: 'This signs you out on every device.',
    doneHint: 'Sign in with the new one, here or in the app.',
    dead: 'This link no longer works',
    askAgain: 'Get a new link',
  },
};
