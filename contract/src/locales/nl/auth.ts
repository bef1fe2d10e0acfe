import type { Texts } from '../../texts';

export default {
  signIn: 'Inloggen',
  signUp: 'Registreren',
  createAccount: 'Account aanmaken',
  pitch: 'Koop, verkoop en laat repareren bij geverifieerde winkels in heel Europa.',
  email: 'E-mail',
  password: 'Wachtwoord',
  passwordHint: 'Minstens {{min}} tekens.',
  displayName: 'Naam',
  displayNameHint: 'Winkels zien deze naam, nooit je e-mailadres.',
  toSignUp: 'Nieuw hier? Registreren',
  toSignIn: 'Al een account? Inloggen',
} satisfies Texts['auth'];
