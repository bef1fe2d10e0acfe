import type { Texts } from '../../texts';

export default {
  title: 'Supprimer le compte',
  notYet: 'À terminer d’abord',
  blockedBy: {
    openOrder: 'Une commande est encore en cours. Elle doit d’abord être livrée ou annulée.',
    refund: 'Un remboursement est encore en cours.',
    unsettledOffer: 'Une offre acceptée n’est pas réglée. Elle doit d’abord être payée ou annulée.',
    deviceAtShop: 'Un appareil est encore en boutique. Sa réparation doit d’abord être terminée.',
  },
  askSupport: 'Si l’autre partie ne répond pas, écrivez à l’assistance depuis votre profil.',
  whatHappens: 'Ce qui va se passer',
  losesBalance: 'Vous perdez les {{amount, euros}} de votre portefeuille.',
  keepBalance: 'Dépensez-les d’abord, ou demandez à l’assistance de vous les verser.',
  signsOut: 'Tous vos appareils sont déconnectés et vos points de fidélité sont perdus.',
  closesDeals: 'Vos offres et demandes de réparation en cours sont clôturées.',
  hidesStore: 'Votre boutique et ses produits disparaissent aussitôt.',
  erases:
    'Vos données, photos et messages sont effacés après {{days}} jours. Vos interlocuteurs gardent leurs commandes et les montants, sans votre nom.',
  question: 'Supprimer votre compte ?',
  forGood: 'Cette action est irréversible.',
  confirm: 'Supprimer définitivement',
  done: 'Votre compte a été supprimé.',
  balanceRose:
    'Votre portefeuille contient maintenant {{amount, euros}}. Confirmez à nouveau si vous voulez y renoncer.',
  standIn: {
    person: 'Compte supprimé',
    store: 'Boutique fermée',
    text: 'Supprimé',
  },
} satisfies Texts['erasure'];
