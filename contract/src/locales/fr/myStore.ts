import type { Texts } from '../../texts';

export default {
  nameNeedsLetter: 'Utilisez au moins une lettre dans le nom.',
  nameTaken: 'Une autre boutique porte ce nom. Choisissez-en un autre ou ajoutez-y votre ville.',
  nameFixed:
    'Nous avons vérifié ce nom : seule son orthographe peut changer ici. Pour un nouveau nom, écrivez à l’assistance.',
  onlyOne: 'Vous avez déjà une boutique.',
  notice: {
    verified: '{{name}} est vérifiée. Votre boutique est désormais visible.',
    suspended: 'La boutique {{name}} est suspendue.',
    suspendedBecause: 'La boutique {{name}} est suspendue : {{note}}',
    renamed: 'Votre boutique s’appelle désormais {{name}}.',
  },
} satisfies Texts['myStore'];
