export default {
  title: 'Payment sandbox',
  noRealMoney: 'This is a demo, and no real money moves. Choose how the payment goes.',
  pay: 'Pay',
  fail: 'Let it fail',
  stall: 'Leave it processing',
  closed: 'This payment is closed.',
  back: 'Back to the order',
};
