import type { Texts } from '../../texts';

export default {
  insufficient: 'Onvoldoende saldo',
} satisfies Texts['wallet'];
