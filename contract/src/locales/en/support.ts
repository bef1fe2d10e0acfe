export default {
  isClosed: 'This request is closed. Write a new one if you need more help.',
  isFull: 'This request has grown too long. Continue in a new one.',
  notice: {
    answered: 'Support answered: {{subject}}',
    closed: 'Support closed your request: {{subject}}',
  },
};
