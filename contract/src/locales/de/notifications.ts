import type { Texts } from '../../texts';

export default {
  title: 'Mitteilungen',
  withUnread: 'Mitteilungen, {{number}} ungelesen',
  unreadMark: 'Ungelesen',
  markAll: 'Alle als gelesen markieren',
  none: 'Nichts Neues',
  noneHint:
    'Hier erscheinen Neuigkeiten zu Ihren Angeboten, Bestellungen, Reparaturen und Nachrichten.',
  types: {
    order: 'Bestellungen',
    message: 'Nachrichten',
    offer: 'Angebote',
    repair: 'Reparaturen',
    update: 'Neuigkeiten',
  },
  push: {
    title: 'Push-Mitteilungen',
    hint: 'Wählen Sie, worüber Ihr Telefon Sie informiert. Die Liste unter der Glocke zeigt immer alles.',
    invite: 'Erfahren Sie sofort von jeder Antwort, auch wenn die App geschlossen ist.',
    turnOn: 'Mitteilungen erlauben',
    denied:
      'Dieses Telefon blockiert die Mitteilungen der App. Sie können sie in den Systemeinstellungen erlauben.',
  },
} satisfies Texts['notifications'];
