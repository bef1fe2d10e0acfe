import type { Texts } from '../../texts';

export default {
  emptyMessage: 'Schrijf een bericht of voeg een foto toe.',
  ownStore: 'Dit is je eigen winkel.',
  otherLeft: 'De ander heeft het account verwijderd, dus je kunt geen berichten meer sturen.',
  notice_one: 'Nieuw bericht van {{name}}',
  notice_other: '{{count}} nieuwe berichten van {{name}}',
  title: 'Berichten',
  open: 'Chatten',
  none: 'Nog geen berichten',
  noneHint: {
    buyer: 'Begin een chat vanuit een product, bestelling, aanbod of reparatie.',
    store:
      'Vragen van je klanten komen hier binnen. Je kunt ze ook schrijven vanuit een aanbod, reparatie of bestelling.',
  },
  startHint: 'Alleen jij en {{name}} kunnen lezen wat je hier schrijft.',
  about: {
    product: 'Product: {{subject}}',
    order: 'Bestelling {{subject}}',
    offer: 'Aanbod: {{subject}}',
    repair: 'Reparatie: {{subject}}',
  },
  you: 'Jij',
  ownPreview: 'Jij: {{text}}',
  photo: 'Foto',
  unread_one: '{{count}} ongelezen bericht',
  unread_other: '{{count}} ongelezen berichten',
  read: '{{time}} · Gelezen',
  message: 'Bericht',
  send: 'Versturen',
  sending: 'Versturen…',
  notSent: 'Niet verstuurd.',
  sendsOnReturn: 'Het gaat weg zodra er weer verbinding is.',
  discard: 'Weggooien',
  connecting: 'Verbinden…',
  offline: 'Je kunt weer versturen zodra je online bent.',
  attach: {
    camera: 'Foto maken',
    library: 'Foto toevoegen',
  },
  removePhoto: 'Foto verwijderen',
  enlargePhoto: 'Foto vergroten',
} satisfies Texts['chat'];
