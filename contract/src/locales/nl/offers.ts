import type { Texts } from '../../texts';

export default {
  chooseCondition: 'Kies de staat van het artikel.',
  counterEqualsAsking: 'Dat is de vraagprijs. Accepteer het aanbod of noem een andere prijs.',
  calledOffNeedsNote: 'Geef aan waarom de verkoop niet doorgaat.',
  alreadySettled: 'Dit aanbod is al afgehandeld.',
  storeSuspended: 'Deze winkel is geschorst. Accepteren of een tegenbod doen kan nu niet.',
  walletNotAllowed: 'De verkoper heeft betaling naar de wallet niet toegestaan.',
  notice: {
    submit: 'Nieuw aanbod: {{title}} voor {{price, euros}}',
    accept: 'Geaccepteerd: {{title}} voor {{price, euros}}',
    decline: 'Afgewezen: {{title}}',
    counter: 'Tegenbod van {{price, euros}} op {{title}}',
    withdraw: 'Ingetrokken: {{title}}',
    allow_wallet: 'Je kunt {{title}} nu uit je wallet betalen',
    forbid_wallet: 'De verkoper van {{title}} wil ter plaatse betaald worden',
    settle_wallet: '{{price, euros}} voor {{title}} staat in je wallet',
    settle_in_person: 'Volgens de winkel heb je {{price, euros}} ontvangen voor {{title}}',
    settle_called_off: 'Gaat niet door: {{title}}',
  },
} satisfies Texts['offers'];
