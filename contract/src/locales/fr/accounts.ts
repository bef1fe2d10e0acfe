import type { Texts } from '../../texts';

export default {
  emailTaken: 'Un compte existe déjà avec cet e-mail. Connectez-vous.',
  wrongCredentials: 'L’e-mail ou le mot de passe est incorrect.',
} satisfies Texts['accounts'];
