import type { Texts } from '../../texts';

export default {
  title: 'Konto löschen',
  notYet: 'Das ist noch offen',
  blockedBy: {
    openOrder: 'Eine Bestellung ist noch offen. Sie muss erst zugestellt oder storniert sein.',
    refund: 'Eine Erstattung ist noch unterwegs.',
    unsettledOffer:
      'Ein angenommenes Angebot ist nicht abgeschlossen. Es muss erst bezahlt oder abgesagt werden.',
    deviceAtShop: 'Ein Gerät ist noch im Geschäft. Die Reparatur muss erst abgeschlossen sein.',
  },
  askSupport:
    'Wenn die andere Seite nicht antwortet, schreiben Sie über Ihr Profil an den Support.',
  whatHappens: 'Was passiert',
  losesBalance: 'Sie verlieren die {{amount, euros}} in Ihrem Wallet.',
  keepBalance: 'Geben Sie das Guthaben vorher aus oder lassen Sie es vom Support auszahlen.',
  signsOut: 'Sie werden auf allen Geräten abgemeldet, und Ihre Treuepunkte verfallen.',
  closesDeals: 'Ihre offenen Angebote und Reparaturanfragen werden beendet.',
  hidesStore: 'Ihr Geschäft und seine Produkte verschwinden sofort.',
  erases:
    'Ihre Daten, Fotos und Nachrichten werden nach {{days}} Tagen gelöscht. Die jeweils andere Seite behält ihre Bestellungen und Beträge, ohne Ihren Namen.',
  question: 'Ihr Konto löschen?',
  forGood: 'Das lässt sich nicht rückgängig machen.',
  confirm: 'Endgültig löschen',
  done: 'Ihr Konto wurde gelöscht.',
  balanceRose:
    'In Ihrem Wallet sind jetzt {{amount, euros}}. Bestätigen Sie erneut, wenn Sie darauf verzichten möchten.',
  standIn: {
    person: 'Gelöschtes Konto',
    store: 'Geschlossenes Geschäft',
    text: 'Entfernt',
  },
} satisfies Texts['erasure'];
