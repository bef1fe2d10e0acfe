import type { Texts } from '../../texts';

export default {
  nameNeedsLetter: 'Gebruik minstens één letter in de naam.',
  nameTaken: 'Een andere winkel heeft deze naam al. Kies een andere of zet je plaats erachter.',
  nameFixed:
    'We hebben deze naam gecontroleerd, dus hier kun je alleen de schrijfwijze aanpassen. Vraag support om een nieuwe naam.',
  onlyOne: 'Je hebt al een winkel.',
  notice: {
    verified: '{{name}} is geverifieerd en vanaf nu te vinden.',
    suspended: '{{name}} is geschorst.',
    suspendedBecause: '{{name}} is geschorst: {{note}}',
    renamed: 'Je winkel heet nu {{name}}.',
  },
} satisfies Texts['myStore'];
