import type { Texts } from '../../texts';

export default {
  isClosed: 'Deze vraag is gesloten. Stel een nieuwe als je meer hulp nodig hebt.',
  isFull: 'Dit gesprek is te lang geworden. Ga verder in een nieuwe vraag.',
  notice: {
    answered: 'Support heeft geantwoord: {{subject}}',
    closed: 'Support heeft je vraag gesloten: {{subject}}',
  },
  title: 'Support',
  write: 'Support een bericht sturen',
  empty: 'Waarmee kunnen we helpen?',
  emptyHint:
    'Schrijf ons over een aanbod, een bestelling of je account. Onze antwoorden verschijnen hier.',
  subject: 'Onderwerp',
  message: 'Bericht',
  messageHint:
    'Support ziet je aanbiedingen en chats niet. Noem dus de winkel en vertel wat er is gebeurd.',
  send: 'Versturen',
  reply: 'Je antwoord',
  replySent: 'Je antwoord is verstuurd.',
  you: 'Jij',
  status: {
    open: 'Wacht op antwoord',
    answered: 'Beantwoord',
    closed: 'Gesloten',
  },
  dispute: 'Niet betaald? Schrijf naar support',
  disputeSubject: 'Betaling van {{name}} voor {{title}}',
} satisfies Texts['support'];
