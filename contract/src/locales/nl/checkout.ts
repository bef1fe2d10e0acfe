import type { Texts } from '../../texts';

export default {
  chooseMethod: 'Kies een van de aangeboden betaalmethoden.',
  emptyCart: 'Je winkelwagen is leeg.',
  notEnoughStock: 'Niet alles is nog op voorraad. Er is niets afgeschreven.',
  onlyLeft: 'Nog maar {{stock}} op voorraad. Verlaag het aantal in je winkelwagen.',
  totalChanged:
    'Een prijs is gewijzigd of een artikel is uitverkocht. Het totaal is nu {{total, euros}}. Er is niets afgeschreven.',
  providerDown: 'De betaaldienst antwoordt niet. Probeer het zo opnieuw.',
  badSignature: 'De handtekening klopt niet.',
} satisfies Texts['checkout'];
