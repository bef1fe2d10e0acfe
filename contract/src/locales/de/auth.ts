import type { Texts } from '../../texts';

export default {
  signIn: 'Anmelden',
  signUp: 'Registrieren',
  createAccount: 'Konto erstellen',
  pitch: 'Kaufen, verkaufen und reparieren lassen bei verifizierten Geschäften in ganz Europa.',
  email: 'E-Mail',
  password: 'Passwort',
  passwordHint: 'Mindestens {{min}} Zeichen.',
  displayName: 'Name',
  displayNameHint: 'Geschäfte sehen diesen Namen, nie Ihre E-Mail-Adresse.',
  toSignUp: 'Neu hier? Registrieren',
  toSignIn: 'Schon ein Konto? Anmelden',
} satisfies Texts['auth'];
