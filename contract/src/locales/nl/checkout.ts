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
  title: 'Afrekenen',
  begin: 'Afrekenen',
  method: 'Betaalmethode',
  onProviderPage: 'Op de pagina van de betaaldienst',
  balance: 'Saldo {{balance, euros}}',
  pay: '{{total, euros}} betalen',
  leftOut: 'Niet beschikbaar, dus geen deel van deze bestelling',
  severalOrders: 'Eén betaling, {{orders}} bestellingen: één per winkel.',
  seeOrders: 'Heb je net betaald? Dan staat je aankoop bij je bestellingen.',
  items_one: '{{count}} artikel',
  items_other: '{{count}} artikelen',
} satisfies Texts['checkout'];
