import type { Texts } from '../../texts';

export default {
  insufficient: 'Solde insuffisant',
} satisfies Texts['wallet'];
