import type { Texts } from '../../texts';

export default {
  zeroAdjustment: 'Vul een ander bedrag dan nul in.',
  accountDeleted: 'Dit account is verwijderd.',
  notice: {
    added: 'Er is {{amount, euros}} aan je wallet toegevoegd: {{note}}',
    taken: 'Er is {{amount, euros}} van je wallet afgeschreven: {{note}}',
    update: 'Nieuws: {{words}}',
  },
} satisfies Texts['admin'];
