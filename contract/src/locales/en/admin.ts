export default {
  zeroAdjustment: 'Enter an amount other than zero.',
  accountDeleted: 'This account has been deleted.',
  notice: {
    added: '{{amount, euros}} was added to your wallet: {{note}}',
    taken: '{{amount, euros}} was taken from your wallet: {{note}}',
    update: 'News: {{words}}',
  },
};
