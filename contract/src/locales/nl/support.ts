import type { Texts } from '../../texts';

export default {
  isClosed: 'Deze vraag is gesloten. Stel een nieuwe als je meer hulp nodig hebt.',
  isFull: 'Dit gesprek is te lang geworden. Ga verder in een nieuwe vraag.',
  notice: {
    answered: 'Support heeft geantwoord: {{subject}}',
    closed: 'Support heeft je vraag gesloten: {{subject}}',
  },
} satisfies Texts['support'];
