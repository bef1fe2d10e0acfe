import type { Texts } from '../../texts';

export default {
  emptyMessage: 'Schreiben Sie eine Nachricht oder fügen Sie ein Foto hinzu.',
  ownStore: 'Das ist Ihr eigenes Geschäft.',
  otherLeft: 'Die andere Seite hat ihr Konto gelöscht. Nachrichten sind nicht mehr möglich.',
  notice_one: 'Neue Nachricht von {{name}}',
  notice_other: '{{count}} neue Nachrichten von {{name}}',
} satisfies Texts['chat'];
