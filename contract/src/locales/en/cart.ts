export default {
  quantityRange: 'Choose a whole number up to {{max}}.',
  ownProduct: 'You can’t buy from your own store.',
  notOnSale: 'This product is no longer on sale.',
  soldOut: 'This product is sold out.',
  full: 'Your cart holds {{max}} different products at most. Check out or remove one first.',
};
