import type { Texts } from '../../texts';

export default {
  isClosed:
    'Cette demande est clôturée. Écrivez-en une nouvelle si vous avez encore besoin d’aide.',
  isFull: 'Cette demande est devenue trop longue. Poursuivez dans une nouvelle.',
  notice: {
    answered: 'L’assistance a répondu : {{subject}}',
    closed: 'L’assistance a clôturé votre demande : {{subject}}',
  },
  title: 'Assistance',
  write: 'Écrire à l’assistance',
  empty: 'Comment pouvons-nous vous aider ?',
  emptyHint:
    'Écrivez-nous au sujet d’une offre, d’une commande ou de votre compte. Nos réponses s’affichent ici.',
  subject: 'Objet',
  message: 'Message',
  messageHint:
    'L’assistance ne voit ni vos offres ni vos discussions : indiquez la boutique et ce qui s’est passé.',
  send: 'Envoyer',
  reply: 'Votre réponse',
  replySent: 'Votre réponse a été envoyée.',
  you: 'Vous',
  status: {
    open: 'En attente de réponse',
    answered: 'Réponse reçue',
    closed: 'Clôturée',
  },
  dispute: 'Pas payé ? Écrire à l’assistance',
  disputeSubject: 'Paiement de {{name}} pour {{title}}',
} satisfies Texts['support'];
