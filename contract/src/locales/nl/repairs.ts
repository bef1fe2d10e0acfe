import type { Texts } from '../../texts';

export default {
  chooseService: 'Kies hoe het apparaat bij de winkel komt.',
  dateRequired: 'Kies een dag voor het ophalen.',
  dateTooSoon: 'Kies morgen of een latere dag.',
  etaRange: 'Vul een heel aantal dagen in, van {{min}} tot {{max}}.',
  storeSuspended: 'Deze winkel is geschorst. Een prijsopgave sturen of accepteren kan nu niet.',
  notice: {
    submit: 'Nieuwe reparatieaanvraag: {{device}}',
    quote: 'Prijsopgave van {{price, euros}} voor {{device}}',
    accept: 'Prijsopgave geaccepteerd: {{device}} voor {{price, euros}}',
    decline: 'Reparatie afgewezen: {{device}}',
    cancel: 'Reparatie geannuleerd: {{device}}',
    start: 'Reparatie gestart: {{device}}',
    ready: 'Gerepareerd en klaar: {{device}}',
    complete: 'Reparatie afgerond: {{device}}',
  },
} satisfies Texts['repairs'];
