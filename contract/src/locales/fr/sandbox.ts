import type { Texts } from '../../texts';

export default {
  title: 'Paiement de test',
  noRealMoney: 'Ceci est une démo, sans argent réel. Choisissez l’issue du paiement.',
  pay: 'Payer',
  fail: 'Faire échouer',
  stall: 'Laisser en cours',
  closed: 'Ce paiement est clos.',
  back: 'Retour à la commande',
} satisfies Texts['sandbox'];
