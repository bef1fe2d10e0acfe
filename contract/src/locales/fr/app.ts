import type { Texts } from '../../texts';

export default {
  name: 'European Marketplace',
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  retry: 'Réessayer',
  loading: 'Chargement',
  optional: '{{label}} (facultatif)',
  verified: 'Boutique vérifiée',
  showPassword: 'Afficher le mot de passe',
  hidePassword: 'Masquer le mot de passe',
  offline: 'Vous êtes hors ligne',
  needsConnection: 'Il faut une connexion. Réessayez quand vous serez de nouveau en ligne.',
  noAnswer: 'Aucune réponse. Vérifiez votre connexion, puis réessayez.',
  notStored: 'Pas encore sur cet appareil',
  loadsWhenOnline: 'Le chargement reprendra dès le retour de la connexion.',
  loadFailed: 'Le chargement a échoué',
  notFound: {
    title: 'Introuvable',
    hint: 'Le lien est incorrect ou appartient à un autre compte.',
    leave: 'Aller à l’accueil',
  },
  choose: 'Choisir',
  leave: {
    question: 'Quitter sans enregistrer ?',
    warning: 'Vos modifications seront perdues.',
    confirm: 'Abandonner les modifications',
  },
} satisfies Texts['app'];
