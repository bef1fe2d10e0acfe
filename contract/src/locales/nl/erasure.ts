import type { Texts } from '../../texts';

export default {
  title: 'Account verwijderen',
  notYet: 'Rond dit eerst af',
  blockedBy: {
    openOrder: 'Er staat nog een bestelling open. Die moet eerst bezorgd of geannuleerd zijn.',
    refund: 'Er is nog een terugbetaling onderweg.',
    unsettledOffer:
      'Een geaccepteerd aanbod is nog niet afgehandeld. Het moet eerst betaald of afgezegd zijn.',
    deviceAtShop: 'Er ligt nog een apparaat in de winkel. De reparatie moet eerst afgerond zijn.',
  },
  askSupport: 'Reageert de ander niet? Schrijf dan via je profiel naar support.',
  whatHappens: 'Wat er gebeurt',
  losesBalance: 'Je verliest de {{amount, euros}} in je wallet.',
  keepBalance: 'Geef het eerst uit, of vraag support om het uit te betalen.',
  signsOut: 'Je wordt op al je apparaten uitgelogd en je spaarpunten vervallen.',
  closesDeals: 'Je openstaande aanbiedingen en reparatieaanvragen worden gesloten.',
  hidesStore: 'Je winkel en de producten verdwijnen meteen.',
  erases:
    'Je gegevens, foto’s en berichten worden na {{days}} dagen gewist. Wie met je handelde, houdt de bestellingen en bedragen, zonder je naam.',
  question: 'Je account verwijderen?',
  forGood: 'Dit kan niet ongedaan worden gemaakt.',
  confirm: 'Definitief verwijderen',
  done: 'Je account is verwijderd.',
  balanceRose:
    'Er staat nu {{amount, euros}} in je wallet. Bevestig opnieuw als je daarvan wilt afzien.',
  standIn: {
    person: 'Verwijderd account',
    store: 'Opgeheven winkel',
    text: 'Verwijderd',
  },
} satisfies Texts['erasure'];
