export default {
  category: 'Category',
  waitingForPhotos: 'Waiting for your photos…',
  discard: 'Discard draft',
  discardQuestion: 'Discard this draft?',
  discardWarning: 'Its photos and text will be removed.',
  alreadySent: 'Already sent',
  alreadySentDetail: 'This did reach the store earlier, without your latest changes.',
  viewSent: 'View what was sent',
  sendAsWell: 'Send this as well',
  notKept: 'Your device is full, so this draft isn’t saved. You can still send it.',
};
