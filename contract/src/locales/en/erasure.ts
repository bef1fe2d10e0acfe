export default {
  title: 'Delete account',
  notYet: 'Finish this first',
  blockedBy: {
    openOrder: 'An order is still open. It has to be delivered or cancelled first.',
    refund: 'A refund is still on its way.',
    unsettledOffer: 'An accepted offer isn’t settled. It has to be paid or called off first.',
    deviceAtShop: 'A device is still at the shop. Its repair has to be completed first.',
  },
  askSupport: 'If the other side doesn’t answer, write to support from your profile.',
  whatHappens: 'What happens',
  losesBalance: 'You lose the {{amount, euros}} in your wallet.',
  keepBalance: 'Spend it first, or ask support to pay it out.',
  signsOut: 'You’re signed out on every device, and your loyalty points lapse.',
  closesDeals: 'Your open offers and repair requests are closed.',
  hidesStore: 'Your store and its products disappear at once.',
  erases:
    'Your details, photos and messages are erased after {{days}} days. People you dealt with keep their orders and amounts, without your name.',
  question: 'Delete your account?',
  forGood: 'This can’t be undone.',
  confirm: 'Delete for good',
  done: 'Your account is deleted.',
  balanceRose:
    'Your wallet now holds {{amount, euros}}. Confirm again if you want to give that up.',
  standIn: {
    person: 'Deleted account',
    store: 'Closed store',
    text: 'Removed',
  },
};
