import type { Texts } from '../../texts';

export default {
  nameNeedsLetter: 'Gebruik minstens één letter in de naam.',
  nameTaken: 'Een andere winkel heeft deze naam al. Kies een andere of zet je plaats erachter.',
  nameFixed:
    'We hebben deze naam gecontroleerd, dus hier kun je alleen de schrijfwijze aanpassen. Vraag support om een nieuwe naam.',
  onlyOne: 'Je hebt al een winkel.',
  notice: {
    verified: '{{name}} is geverifieerd en vanaf nu te vinden.',
    suspended: '{{name}} is geschorst.',
    suspendedBecause: '{{name}} is geschorst: {{note}}',
    renamed: 'Je winkel heet nu {{name}}.',
  },
  none: 'Open je eigen winkel',
  noneHint: 'Verkoop producten, koop in van particulieren en neem reparaties aan.',
  create: 'Winkel aanmaken',
  edit: 'Winkel bewerken',
  details: 'Winkelgegevens',
  saved: 'Je winkel is opgeslagen.',
  pending: 'Wacht op verificatie',
  pendingHint:
    'Je winkel is pas te vinden als we hem hebben gecontroleerd. Je krijgt dan een melding.',
  suspended: 'Je winkel is geschorst',
  suspendedHint:
    'Hij is verborgen en kan geen nieuwe deals sluiten. Je kunt nog chatten, afwijzen en afronden wat is afgesproken.',
  form: {
    logo: 'Logo',
    chooseLogo: 'Logo kiezen',
    changeLogo: 'Logo wijzigen',
    removeLogo: 'Logo verwijderen',
    name: 'Winkelnaam',
    nameHint: 'Je handelsnaam. Na verificatie kan alleen support die wijzigen.',
    description: 'Beschrijving',
    city: 'Plaats',
    street: 'Straat en huisnummer',
    streetHint: 'Zichtbaar voor wie je een artikel of apparaat komt brengen.',
    shipping: 'Verzendkosten',
    shippingHint: 'Eén keer per bestelling. Laat leeg voor gratis verzending.',
    acceptsOffers: 'Aanbiedingen ontvangen',
    acceptsOffersHint: 'Mensen kunnen je hun spullen te koop aanbieden.',
    acceptsRepairs: 'Reparaties aannemen',
    acceptsRepairsHint: 'Mensen kunnen je om een prijsopgave vragen.',
    checkedFirst: 'We controleren elke nieuwe winkel voordat hij te vinden is.',
    save: 'Opslaan',
  },
} satisfies Texts['myStore'];
