import type { Texts } from '../../texts';

export default {
  emailTaken: 'Er is al een account met dit e-mailadres. Log in.',
  wrongCredentials: 'Het e-mailadres of het wachtwoord klopt niet.',
} satisfies Texts['accounts'];
