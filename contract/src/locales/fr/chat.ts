import type { Texts } from '../../texts';

export default {
  emptyMessage: 'Écrivez un message ou ajoutez une photo.',
  ownStore: 'C’est votre propre boutique.',
  otherLeft: 'Votre interlocuteur a supprimé son compte : vous ne pouvez plus lui écrire.',
  notice_one: 'Nouveau message de {{name}}',
  notice_other: '{{count}} nouveaux messages de {{name}}',
  title: 'Messages',
  open: 'Discuter',
  none: 'Pas encore de messages',
  noneHint: {
    buyer: 'Lancez une discussion depuis un produit, une commande, une offre ou une réparation.',
    store:
      'Les questions de vos clients arrivent ici. Vous pouvez aussi leur écrire depuis une offre, une réparation ou une commande.',
  },
  startHint: 'Personne d’autre que vous et {{name}} ne peut lire ce que vous écrivez ici.',
  about: {
    product: 'Produit : {{subject}}',
    order: 'Commande {{subject}}',
    offer: 'Offre : {{subject}}',
    repair: 'Réparation : {{subject}}',
  },
  you: 'Vous',
  ownPreview: 'Vous : {{text}}',
  photo: 'Photo',
  unread_one: '{{count}} message non lu',
  unread_other: '{{count}} messages non lus',
  read: '{{time}} · Lu',
  message: 'Message',
  send: 'Envoyer',
  sending: 'Envoi…',
  notSent: 'Non envoyé.',
  sendsOnReturn: 'Il partira dès le retour de la connexion.',
  discard: 'Supprimer',
  connecting: 'Connexion…',
  offline: 'Vous pourrez envoyer dès votre retour en ligne.',
  attach: {
    camera: 'Prendre une photo',
    library: 'Ajouter une photo',
  },
  removePhoto: 'Retirer la photo',
  enlargePhoto: 'Agrandir la photo',
} satisfies Texts['chat'];
