import type { Texts } from '../../texts';

export default {
  emailTaken: 'Un compte existe déjà avec cet e-mail. Connectez-vous.',
  wrongCredentials: 'L’e-mail ou le mot de passe est incorrect.',
  wrongPassword: 'Ce n’est pas votre mot de passe actuel.',
  noPassword: 'Vous vous connectez avec un compte externe : vous n’avez pas de mot de passe ici.',
  resetLinkDead: 'Ce lien a expiré ou a déjà servi. Demandez-en un nouveau.',
  resetMail: {
    subject: 'Votre mot de passe European Marketplace',
    withLink:
      'Bonjour,\n\nOuvrez ce lien pour choisir un nouveau mot de passe :\n\n{{link}}\n\nIl est valable une seule fois, pendant {{minutes}} minutes. Si vous n’avez rien demandé, ignorez cet e-mail : votre mot de passe reste inchangé.',
    withoutPassword:
      'Bonjour,\n\nQuelqu’un a demandé à réinitialiser votre mot de passe, mais votre compte n’en a pas : vous vous connectez avec un compte externe. Choisissez « Continuer avec … » sur l’écran de connexion.\n\nSi la demande ne vient pas de vous, ignorez cet e-mail.',
  },
  external: {
    unavailable: 'Le fournisseur de compte ne répond pas. Réessayez dans un instant.',
    unfinished: 'Cette connexion n’a pas abouti. Recommencez ici.',
    unverified: 'Vérifiez d’abord votre adresse e-mail auprès du fournisseur de compte.',
    usePassword:
      'Un compte avec mot de passe existe déjà pour cet e-mail. Connectez-vous avec ce mot de passe.',
    emailHeld:
      'Cet e-mail appartient à un autre compte externe. Connectez-vous avec celui que vous avez utilisé en premier.',
    continueWith: 'Continuer avec {{name}}',
  },
  newPassword: 'Nouveau mot de passe',
  passwordChanged: 'Mot de passe modifié',
  forgot: {
    title: 'Mot de passe oublié ?',
    hint: 'Vous recevrez par e-mail un lien pour choisir un nouveau mot de passe.',
    send: 'Envoyer le lien',
    sent: 'Consultez vos e-mails',
    sentHint:
      'Si un compte existe pour {{email}}, un lien est en route. Il est valable {{minutes}} minutes. Pensez à vérifier vos courriers indésirables.',
    again: 'Rien reçu ? Réessayer',
  },
  reset: {
    title: 'Nouveau mot de passe',
    save: 'Enregistrer le mot de passe',
    footnote: 'Tous vos appareils seront déconnectés.',
    doneHint: 'Connectez-vous avec le nouveau mot de passe, ici ou dans l’application.',
    dead: 'Ce lien ne fonctionne plus',
    askAgain: 'Recevoir un nouveau lien',
  },
} satisfies Texts['accounts'];
