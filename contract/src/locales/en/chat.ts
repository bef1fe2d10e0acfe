export default {
  emptyMessage: 'Write a message or add a photo.',
  ownStore: 'This is your own store.',
  otherLeft: 'The other side has deleted their account, so no more messages can be sent.',
  notice_one: 'New message from {{name}}',
  notice_other: '{{count}} new messages from {{name}}',
};
