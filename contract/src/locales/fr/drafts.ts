import type { Texts } from '../../texts';

export default {
  category: 'Catégorie',
  waitingForPhotos: 'Envoi de vos photos…',
  discard: 'Supprimer le brouillon',
  discardQuestion: 'Supprimer ce brouillon ?',
  discardWarning: 'Ses photos et son texte seront effacés.',
  alreadySent: 'Déjà envoyé',
  alreadySentDetail:
    'Votre envoi précédent est bien arrivé à la boutique, sans vos dernières modifications.',
  viewSent: 'Voir ce qui a été envoyé',
  sendAsWell: 'Envoyer aussi cette version',
  notKept:
    'Votre appareil est plein, ce brouillon n’est donc pas enregistré. Vous pouvez quand même l’envoyer.',
} satisfies Texts['drafts'];
