import type { Texts } from '../../texts';

export default {
  chooseService: 'Wählen Sie, wie das Gerät ins Geschäft kommt.',
  dateRequired: 'Wählen Sie einen Tag für die Abholung.',
  dateTooSoon: 'Wählen Sie morgen oder einen späteren Tag.',
  etaRange: 'Geben Sie eine ganze Zahl von {{min}} bis {{max}} Tagen ein.',
  storeSuspended:
    'Dieses Geschäft ist gesperrt. Kostenvoranschläge können vorerst weder gesendet noch angenommen werden.',
  notice: {
    submit: 'Neue Reparaturanfrage: {{device}}',
    quote: 'Kostenvoranschlag über {{price, euros}} für {{device}}',
    accept: 'Kostenvoranschlag angenommen: {{device}} für {{price, euros}}',
    decline: 'Reparatur abgelehnt: {{device}}',
    cancel: 'Reparatur storniert: {{device}}',
    start: 'Reparatur begonnen: {{device}}',
    ready: 'Repariert und fertig: {{device}}',
    complete: 'Reparatur abgeschlossen: {{device}}',
  },
} satisfies Texts['repairs'];
