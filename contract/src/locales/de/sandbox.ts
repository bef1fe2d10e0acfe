import type { Texts } from '../../texts';

export default {
  title: 'Testzahlung',
  noRealMoney: 'Dies ist eine Demo ohne echtes Geld. Wählen Sie, wie die Zahlung ausgeht.',
  pay: 'Bezahlen',
  fail: 'Fehlschlagen lassen',
  stall: 'In Bearbeitung lassen',
  closed: 'Diese Zahlung ist beendet.',
  back: 'Zurück zur Bestellung',
} satisfies Texts['sandbox'];
