import type { Texts } from '../../texts';

export default {
  choose: 'Kies een winkel.',
  ownStore: 'Dit is je eigen winkel. Kies een andere.',
  notTaking: {
    offers: 'Deze winkel neemt nu geen aanbiedingen aan. Kies een andere; de rest blijft bewaard.',
    repairs: 'Deze winkel neemt nu geen reparaties aan. Kies een andere; de rest blijft bewaard.',
  },
} satisfies Texts['stores'];
