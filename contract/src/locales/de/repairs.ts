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
  title: 'Reparatur',
  list: 'Reparaturen',
  request: 'Reparatur anfragen',
  empty: 'Noch keine Reparaturen',
  emptyHint: {
    requester:
      'Zeigen Sie einem Geschäft den Schaden und entscheiden Sie nach dem Kostenvoranschlag.',
    store: 'Anfragen an Ihr Geschäft erscheinen hier, sobald sie eintreffen.',
  },
  issue: 'Was ist defekt?',
  customer: 'Angefragt von',
  serviceType: 'Übergabe des Geräts',
  service: {
    visit_shop: 'Abgabe im Geschäft',
    pickup: 'Abholung',
  },
  pickupAddress: 'Abholadresse',
  preferredDate: 'Wunschtag',
  days_one: '{{count}} Tag',
  days_other: '{{count}} Tage',
  form: {
    photoHint: 'Zeigen Sie das ganze Gerät und den Schaden.',
    brand: 'Marke',
    model: 'Modell',
    serviceMeans: {
      visit_shop: 'Sie bringen es vorbei',
      pickup: 'Es wird abgeholt',
    },
    send: 'Anfrage senden',
    sent: 'Anfrage gesendet',
    promise: 'Sie erhalten zuerst einen Kostenvoranschlag. Bezahlt wird im Geschäft.',
  },
  status: {
    submitted: 'Gesendet',
    quoted: 'Kostenvoranschlag',
    accepted: 'Angenommen',
    declined: 'Abgelehnt',
    cancelled: 'Storniert',
    in_progress: 'In Arbeit',
    ready: 'Fertig',
    completed: 'Abgeschlossen',
  },
  turn: {
    requester: {
      submitted: '{{name}} antwortet mit einem Kostenvoranschlag.',
      quoted: 'Sie sind dran: {{name}} repariert das Gerät für {{price, euros}}.',
      in_progress: '{{name}} arbeitet daran.',
      ready: 'Ihr Gerät ist fertig. Bei der Rückgabe zahlen Sie {{price, euros}} an {{name}}.',
    },
    store: {
      submitted: 'Sie sind dran: {{name}} wartet auf einen Kostenvoranschlag.',
      quoted: '{{name}} entscheidet über Ihren Kostenvoranschlag.',
      in_progress: 'Geben Sie {{name}} Bescheid, wenn das Gerät fertig ist.',
      ready: 'Schließen Sie ab, wenn {{name}} das Gerät zurückhat.',
    },
  },
  closed: {
    declined: 'Diese Reparatur findet nicht statt.',
    cancelled: 'Diese Reparatur wurde storniert.',
    completed: 'Das Gerät ist repariert und zurückgegeben.',
  },
  quote: {
    open: 'Kosten\u00advoranschlag abgeben',
    price: 'Reparaturpreis',
    takes: 'Dauer etwa',
    days: 'Dauer in Tagen',
    send: 'Kostenvoranschlag senden',
  },
  moves: {
    accept: {
      label: '{{price, euros}} annehmen',
      message: 'Sie zahlen direkt bei {{name}} und können bis zum Arbeitsbeginn stornieren.',
      question: 'Mit {{price, euros}} einverstanden?',
    },
    decline: {
      label: 'Ablehnen',
      message: 'Das beendet die Anfrage. {{name}} wird benachrichtigt.',
      question: 'Reparatur ablehnen?',
    },
    cancel: {
      label: 'Anfrage stornieren',
      message: '{{name}} erfährt, dass Sie die Reparatur nicht mehr brauchen.',
      question: 'Anfrage stornieren?',
    },
    start: {
      label: 'Reparatur beginnen',
      message: 'Danach kann {{name}} nicht mehr stornieren.',
      question: 'Ist das Gerät bei Ihnen?',
    },
    ready: {
      label: 'Als fertig melden',
      message: '{{name}} erfährt, dass das Gerät fertig ist.',
      question: 'Ist es repariert?',
    },
    complete: {
      label: 'Reparatur abschließen',
      message: 'Tun Sie das, sobald {{name}} das Gerät zurückhat.',
      question: 'Haben Sie es zurückgegeben?',
    },
  },
  timeline: {
    submit: 'Anfrage gesendet',
    quote: 'Kostenvoranschlag',
    accept: 'Preis angenommen',
    decline: 'Reparatur abgelehnt',
    cancel: 'Anfrage storniert',
    start: 'Reparatur begonnen',
    ready: 'Gerät repariert',
    complete: 'Gerät zurückgegeben',
  },
  handover: {
    requester: {
      visit_shop: 'Sie sind dran: Bringen Sie das Gerät zu {{name}}.',
      pickup: '{{name}} holt das Gerät ab und beginnt dann.',
    },
    store: {
      visit_shop: '{{name}} hat angenommen und bringt das Gerät. Beginnen Sie, sobald es da ist.',
      pickup: 'Sie sind dran: Holen Sie das Gerät bei {{name}} ab und beginnen Sie dann.',
    },
  },
} satisfies Texts['repairs'];
