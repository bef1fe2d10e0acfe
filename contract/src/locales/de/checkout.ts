import type { Texts } from '../../texts';

export default {
  chooseMethod: 'Wählen Sie eine der angebotenen Zahlungsarten.',
  emptyCart: 'Ihr Warenkorb ist leer.',
  notEnoughStock: 'Nicht mehr alles ist vorrätig. Es wurde nichts abgebucht.',
  onlyLeft: 'Nur noch {{stock}} vorrätig. Verringern Sie die Menge im Warenkorb.',
  totalChanged:
    'Ein Preis hat sich geändert oder ein Artikel ist ausverkauft. Die Summe beträgt jetzt {{total, euros}}. Es wurde nichts abgebucht.',
  providerDown: 'Der Zahlungsdienst antwortet nicht. Versuchen Sie es gleich noch einmal.',
  badSignature: 'Die Signatur stimmt nicht.',
  title: 'Kasse',
  begin: 'Zur Kasse',
  method: 'Zahlungsart',
  onProviderPage: 'Auf der Seite des Zahlungsdienstes',
  balance: 'Guthaben {{balance, euros}}',
  pay: '{{total, euros}} bezahlen',
  leftOut: 'Nicht verfügbar, daher nicht Teil der Bestellung',
  severalOrders: 'Eine Zahlung, {{orders}} Bestellungen: eine pro Geschäft.',
  seeOrders: 'Falls Sie gerade bezahlt haben, finden Sie den Kauf in Ihren Bestellungen.',
  items_one: '{{count}} Artikel',
  items_other: '{{count}} Artikel',
} satisfies Texts['checkout'];
