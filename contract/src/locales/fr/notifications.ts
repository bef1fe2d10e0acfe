import type { Texts } from '../../texts';

export default {
  title: 'Notifications',
  withUnread: 'Notifications, non lues : {{number}}',
  unreadMark: 'Non lue',
  markAll: 'Tout marquer comme lu',
  none: 'Rien de nouveau',
  noneHint: 'Les nouvelles de vos offres, commandes, réparations et messages s’affichent ici.',
  types: {
    order: 'Commandes',
    message: 'Messages',
    offer: 'Offres',
    repair: 'Réparations',
    update: 'Actualités',
  },
  push: {
    title: 'Notifications push',
    hint: 'Choisissez ce que votre téléphone vous signale. La liste sous la cloche affiche toujours tout.',
    invite: 'Recevez chaque réponse aussitôt, même quand l’application est fermée.',
    turnOn: 'Autoriser les notifications',
    denied:
      'Ce téléphone bloque les notifications de l’application. Vous pouvez les autoriser dans ses réglages.',
  },
} satisfies Texts['notifications'];
