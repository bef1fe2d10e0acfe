import type { Texts } from '../../texts';

export default {
  quantityRange: 'Kies een heel getal tot en met {{max}}.',
  ownProduct: 'Je kunt niet bij je eigen winkel kopen.',
  notOnSale: 'Dit product is niet meer te koop.',
  soldOut: 'Dit product is uitverkocht.',
  full: 'Er passen hoogstens {{max}} verschillende producten in je winkelwagen. Reken eerst af of verwijder er een.',
} satisfies Texts['cart'];
