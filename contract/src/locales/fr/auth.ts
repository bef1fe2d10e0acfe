import type { Texts } from '../../texts';

export default {
  signIn: 'Se connecter',
  signUp: 'S’inscrire',
  createAccount: 'Créer le compte',
  pitch: 'Achetez, vendez et faites réparer auprès de boutiques vérifiées en Europe.',
  email: 'E-mail',
  password: 'Mot de passe',
  passwordHint: 'Au moins {{min}} caractères.',
  displayName: 'Nom',
  displayNameHint: 'Les boutiques voient ce nom, jamais votre e-mail.',
  toSignUp: 'Pas encore de compte ? S’inscrire',
  toSignIn: 'Déjà un compte ? Se connecter',
} satisfies Texts['auth'];
