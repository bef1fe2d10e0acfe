export default {
  insufficient: 'Insufficient balance',
  title: 'Wallet',
  purpose: 'For spending in the app.',
  history: 'History',
  empty: 'Nothing in or out yet',
  emptyHint: 'Sell something to a store and let it pay into your wallet.',
  offerPaid: 'Item bought from a seller',
  reason: {
    order_payment: 'Order paid',
    refund: 'Refund',
    offer_payout: 'Item sold to a store',
    adjustment: 'Adjustment',
  },
};
