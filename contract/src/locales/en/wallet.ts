export default {
  insufficient: 'Insufficient balance',
};
