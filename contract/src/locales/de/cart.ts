import type { Texts } from '../../texts';

export default {
  quantityRange: 'Wählen Sie eine ganze Zahl bis {{max}}.',
  ownProduct: 'Sie können nicht im eigenen Geschäft kaufen.',
  notOnSale: 'Dieses Produkt wird nicht mehr angeboten.',
  soldOut: 'Dieses Produkt ist ausverkauft.',
  full: 'Ihr Warenkorb fasst höchstens {{max}} verschiedene Produkte. Bestellen Sie zuerst oder entfernen Sie eines.',
} satisfies Texts['cart'];
