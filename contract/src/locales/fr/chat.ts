import type { Texts } from '../../texts';

export default {
  emptyMessage: 'Écrivez un message ou ajoutez une photo.',
  ownStore: 'C’est votre propre boutique.',
  otherLeft: 'Votre interlocuteur a supprimé son compte : vous ne pouvez plus lui écrire.',
  notice_one: 'Nouveau message de {{name}}',
  notice_other: '{{count}} nouveaux messages de {{name}}',
} satisfies Texts['chat'];
