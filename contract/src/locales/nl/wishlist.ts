import type { Texts } from '../../texts';

export default {
  title: 'Verlanglijst',
  save: 'Op verlanglijst zetten',
  remove: '{{title}} van verlanglijst halen',
  empty: 'Bewaar producten die je leuk vindt',
  emptyHint: 'Tik op het hartje bij een product om het hier te bewaren.',
} satisfies Texts['wishlist'];
