import type { Texts } from '../../texts';

export default {
  zeroAdjustment: 'Saisissez un montant différent de zéro.',
  accountDeleted: 'Ce compte a été supprimé.',
  notice: {
    added: 'Votre portefeuille a été crédité de {{amount, euros}} : {{note}}',
    taken: 'Votre portefeuille a été débité de {{amount, euros}} : {{note}}',
    update: 'Actualité : {{words}}',
  },
} satisfies Texts['admin'];
