export default {
  nameNeedsLetter: 'Use at least one letter in the name.',
  nameTaken: 'Another store has this name. Choose another, or add your city to it.',
  nameFixed:
    'We have checked this name, so only its spelling can change here. For a new name, write to support.',
  onlyOne: 'You already have a store.',
  notice: {
    verified: '{{name}} is verified. People can now find it.',
    suspended: '{{name}} is suspended.',
    suspendedBecause: '{{name}} is suspended: {{note}}',
    renamed: 'Your store is now called {{name}}.',
  },
};
