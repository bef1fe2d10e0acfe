export default {
  chooseMethod: 'Choose one of the payment methods offered.',
  emptyCart: 'Your cart is empty.',
  notEnoughStock: 'Not everything is still in stock. You haven’t been charged.',
  onlyLeft: 'Only {{stock}} left. Lower the quantity in your cart.',
  totalChanged:
    'A price changed or an item sold out. The total is now {{total, euros}}. You haven’t been charged.',
  providerDown: 'The payment service isn’t answering. Try again in a moment.',
  badSignature: 'The signature doesn’t match.',
  title: 'Checkout',
  begin: 'Check out',
  method: 'Payment method',
  onProviderPage: 'On the payment provider’s page',
  balance: 'Balance {{balance, euros}}',
  pay: 'Pay {{total, euros}}',
  leftOut: 'Unavailable, so not part of this order',
  severalOrders: 'One payment, {{orders}} orders: each store ships its own.',
  seeOrders: 'If you have just paid, you’ll find it in your orders.',
};
