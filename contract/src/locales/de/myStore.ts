import type { Texts } from '../../texts';

export default {
  nameNeedsLetter: 'Der Name muss mindestens einen Buchstaben enthalten.',
  nameTaken:
    'Ein anderes Geschäft trägt diesen Namen. Wählen Sie einen anderen oder ergänzen Sie Ihren Ort.',
  nameFixed:
    'Wir haben diesen Namen geprüft, daher lässt sich hier nur die Schreibweise ändern. Für einen neuen Namen schreiben Sie dem Support.',
  onlyOne: 'Sie haben bereits ein Geschäft.',
  notice: {
    verified: '{{name}} ist verifiziert und ab jetzt zu finden.',
    suspended: '{{name}} ist gesperrt.',
    suspendedBecause: '{{name}} ist gesperrt: {{note}}',
    renamed: 'Ihr Geschäft heißt jetzt {{name}}.',
  },
  none: 'Eröffnen Sie Ihr Geschäft',
  noneHint: 'Verkaufen Sie Produkte, kaufen Sie von privat an und übernehmen Sie Reparaturen.',
  create: 'Geschäft anlegen',
  edit: 'Geschäft bearbeiten',
  details: 'Geschäftsdaten',
  saved: 'Ihr Geschäft ist gespeichert.',
  pending: 'Verifizierung ausstehend',
  pendingHint:
    'Ihr Geschäft ist erst zu finden, wenn wir es geprüft haben. Wir benachrichtigen Sie dann.',
  suspended: 'Ihr Geschäft ist gesperrt',
  suspendedHint:
    'Es ist ausgeblendet und kann nichts Neues abschließen. Sie können weiter chatten, ablehnen und Vereinbartes erledigen.',
  form: {
    logo: 'Logo',
    chooseLogo: 'Logo wählen',
    changeLogo: 'Logo ändern',
    removeLogo: 'Logo entfernen',
    name: 'Name des Geschäfts',
    nameHint:
      'Der Name, unter dem Sie auftreten. Nach der Prüfung kann ihn nur der Support ändern.',
    description: 'Beschreibung',
    city: 'Ort',
    street: 'Straße und Hausnummer',
    streetHint: 'Sichtbar für alle, die Ihnen einen Artikel oder ein Gerät bringen.',
    shipping: 'Versandkosten',
    shippingHint: 'Einmal pro Bestellung. Für kostenlosen Versand leer lassen.',
    acceptsOffers: 'Angebote erhalten',
    acceptsOffersHint: 'Privatleute können Ihnen Artikel zum Kauf anbieten.',
    acceptsRepairs: 'Reparaturen annehmen',
    acceptsRepairsHint: 'Man kann Sie um einen Kostenvoranschlag bitten.',
    checkedFirst: 'Wir prüfen jedes neue Geschäft, bevor es sichtbar wird.',
    save: 'Speichern',
  },
} satisfies Texts['myStore'];
