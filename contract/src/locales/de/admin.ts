import type { Texts } from '../../texts';

export default {
  zeroAdjustment: 'Geben Sie einen Betrag ungleich null ein.',
  accountDeleted: 'Dieses Konto wurde gelöscht.',
  notice: {
    added: '{{amount, euros}} wurden Ihrem Wallet gutgeschrieben: {{note}}',
    taken: '{{amount, euros}} wurden von Ihrem Wallet abgebucht: {{note}}',
    update: 'Neuigkeit: {{words}}',
  },
} satisfies Texts['admin'];
