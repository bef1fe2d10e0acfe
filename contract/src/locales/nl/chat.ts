import type { Texts } from '../../texts';

export default {
  emptyMessage: 'Schrijf een bericht of voeg een foto toe.',
  ownStore: 'Dit is je eigen winkel.',
  otherLeft: 'De ander heeft het account verwijderd, dus je kunt geen berichten meer sturen.',
  notice_one: 'Nieuw bericht van {{name}}',
  notice_other: '{{count}} nieuwe berichten van {{name}}',
} satisfies Texts['chat'];
