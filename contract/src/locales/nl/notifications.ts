import type { Texts } from '../../texts';

export default {
  title: 'Meldingen',
  withUnread: 'Meldingen, {{number}} ongelezen',
  unreadMark: 'Ongelezen',
  markAll: 'Alles als gelezen markeren',
  none: 'Niets nieuws',
  noneHint: 'Nieuws over je aanbiedingen, bestellingen, reparaties en berichten verschijnt hier.',
  types: {
    order: 'Bestellingen',
    message: 'Berichten',
    offer: 'Aanbiedingen',
    repair: 'Reparaties',
    update: 'Updates',
  },
  push: {
    title: 'Pushmeldingen',
    hint: 'Kies waarvan je een melding op je telefoon krijgt. De lijst onder de bel toont altijd alles.',
    invite: 'Hoor het meteen als er antwoord is, ook als de app dicht is.',
    turnOn: 'Meldingen toestaan',
    denied:
      'Deze telefoon blokkeert de meldingen van de app. Je kunt ze toestaan in de telefooninstellingen.',
  },
} satisfies Texts['notifications'];
