import type { Texts } from '../../texts';

export default {
  emptyMessage: 'Schreiben Sie eine Nachricht oder fügen Sie ein Foto hinzu.',
  ownStore: 'Das ist Ihr eigenes Geschäft.',
  otherLeft: 'Die andere Seite hat ihr Konto gelöscht. Nachrichten sind nicht mehr möglich.',
  notice_one: 'Neue Nachricht von {{name}}',
  notice_other: '{{count}} neue Nachrichten von {{name}}',
  title: 'Nachrichten',
  open: 'Chat',
  none: 'Noch keine Nachrichten',
  noneHint: {
    buyer:
      'Starten Sie einen Chat bei einem Produkt, einer Bestellung, einem Angebot oder einer Reparatur.',
    store:
      'Hier kommen die Fragen Ihrer Kundschaft an. Sie können ihr auch bei einem Angebot, einer Reparatur oder einer Bestellung schreiben.',
  },
  startHint: 'Was Sie hier schreiben, sehen nur Sie und {{name}}.',
  about: {
    product: 'Produkt: {{subject}}',
    order: 'Bestellung {{subject}}',
    offer: 'Angebot: {{subject}}',
    repair: 'Reparatur: {{subject}}',
  },
  you: 'Sie',
  ownPreview: 'Sie: {{text}}',
  photo: 'Foto',
  unread_one: '{{count}} ungelesene Nachricht',
  unread_other: '{{count}} ungelesene Nachrichten',
  read: '{{time}} · Gelesen',
  message: 'Nachricht',
  send: 'Senden',
  sending: 'Wird gesendet …',
  notSent: 'Nicht gesendet.',
  sendsOnReturn: 'Die Nachricht folgt, sobald die Verbindung wieder steht.',
  discard: 'Verwerfen',
  connecting: 'Verbindung wird hergestellt …',
  offline: 'Sie können wieder senden, sobald Sie online sind.',
  attach: {
    camera: 'Foto aufnehmen',
    library: 'Foto hinzufügen',
  },
  removePhoto: 'Foto entfernen',
  enlargePhoto: 'Foto vergrößern',
  unreadChats_one: '{{count}} ungelesener Chat',
  unreadChats_other: '{{count}} ungelesene Chats',
} satisfies Texts['chat'];
