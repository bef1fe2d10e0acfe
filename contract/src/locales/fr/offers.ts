import type { Texts } from '../../texts';

export default {
  chooseCondition: 'Indiquez l’état de l’article.',
  counterEqualsAsking: 'C’est le prix demandé. Acceptez l’offre ou proposez un autre prix.',
  calledOffNeedsNote: 'Indiquez pourquoi la vente est annulée.',
  alreadySettled: 'Cette offre a déjà été clôturée.',
  storeSuspended:
    'Cette boutique est suspendue : il est impossible d’accepter ou de faire une contre-offre pour le moment.',
  walletNotAllowed: 'Le vendeur n’a pas autorisé le paiement sur son portefeuille.',
  notice: {
    submit: 'Nouvelle offre : {{title}} pour {{price, euros}}',
    accept: 'Offre acceptée : {{title}} pour {{price, euros}}',
    decline: 'Offre refusée : {{title}}',
    counter: 'Contre-offre de {{price, euros}} pour {{title}}',
    withdraw: 'Offre retirée : {{title}}',
    allow_wallet: 'Vous pouvez désormais payer {{title}} avec votre portefeuille',
    forbid_wallet: 'Le vendeur de {{title}} souhaite être payé sur place',
    settle_wallet: '{{price, euros}} versés sur votre portefeuille pour {{title}}',
    settle_in_person: 'La boutique indique vous avoir payé {{price, euros}} pour {{title}}',
    settle_called_off: 'Vente annulée : {{title}}',
  },
} satisfies Texts['offers'];
