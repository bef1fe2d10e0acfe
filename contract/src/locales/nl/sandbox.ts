import type { Texts } from '../../texts';

export default {
  title: 'Testbetaling',
  noRealMoney: 'Dit is een demo zonder echt geld. Kies hoe de betaling afloopt.',
  pay: 'Betalen',
  fail: 'Laten mislukken',
  stall: 'In behandeling laten',
  closed: 'Deze betaling is gesloten.',
  back: 'Terug naar de bestelling',
} satisfies Texts['sandbox'];
