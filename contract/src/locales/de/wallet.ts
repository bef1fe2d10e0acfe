import type { Texts } from '../../texts';

export default {
  insufficient: 'Guthaben reicht nicht aus',
} satisfies Texts['wallet'];
