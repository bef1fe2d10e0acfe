import type { Texts } from '../../texts';

export default {
  emailTaken: 'Mit dieser E-Mail-Adresse gibt es schon ein Konto. Melden Sie sich an.',
  wrongCredentials: 'E-Mail-Adresse oder Passwort ist falsch.',
} satisfies Texts['accounts'];
