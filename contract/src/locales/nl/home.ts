import type { Texts } from '../../texts';

export default {
  title: 'Home',
  everything: 'Alles',
  featured: 'Uitgelicht',
  seeAll: 'Bekijk alles',
  empty: 'Nog niets te koop',
  emptyHint: 'Producten verschijnen hier zodra winkels ze toevoegen.',
  sell: {
    title: 'Iets verkopen',
    hint: 'Bied het privé aan één winkel aan',
  },
  repair: {
    title: 'Laten repareren',
    hint: 'Vraag een winkel om een prijsopgave',
  },
} satisfies Texts['home'];
