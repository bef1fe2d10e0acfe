import type { Texts } from '../../texts';

export default {
  isClosed:
    'Cette demande est clôturée. Écrivez-en une nouvelle si vous avez encore besoin d’aide.',
  isFull: 'Cette demande est devenue trop longue. Poursuivez dans une nouvelle.',
  notice: {
    answered: 'L’assistance a répondu : {{subject}}',
    closed: 'L’assistance a clôturé votre demande : {{subject}}',
  },
} satisfies Texts['support'];
