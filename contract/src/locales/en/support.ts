export default {
  isClosed: 'This request is closed. Write a new one if you need more help.',
  isFull: 'This request has grown too long. Continue in a new one.',
  notice: {
    answered: 'Support answered: {{subject}}',
    closed: 'Support closed your request: {{subject}}',
  },
  title: 'Support',
  write: 'Write to support',
  empty: 'How can we help?',
  emptyHint: 'Write to us about an offer, an order or your account. Our answers appear here.',
  subject: 'Subject',
  message: 'Message',
  messageHint: 'Support can’t see your offers or chats, so name the store and say what happened.',
  send: 'Send',
  reply: 'Your reply',
  replySent: 'Your reply is sent.',
  you: 'You',
  status: {
    open: 'Waiting for support',
    answered: 'Answered',
    closed: 'Closed',
  },
};
