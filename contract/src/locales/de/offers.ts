import type { Texts } from '../../texts';

export default {
  chooseCondition: 'Wählen Sie den Zustand des Artikels.',
  counterEqualsAsking:
    'Das ist der Wunschpreis. Nehmen Sie das Angebot an oder nennen Sie einen anderen Preis.',
  calledOffNeedsNote: 'Geben Sie an, warum der Verkauf nicht zustande kommt.',
  alreadySettled: 'Dieses Angebot ist bereits abgeschlossen.',
  storeSuspended:
    'Dieses Geschäft ist gesperrt. Annehmen und Gegenangebote sind vorerst nicht möglich.',
  walletNotAllowed: 'Die verkaufende Person hat die Zahlung in ihr Wallet nicht erlaubt.',
  notice: {
    submit: 'Neues Angebot: {{title}} für {{price, euros}}',
    accept: 'Angenommen: {{title}} für {{price, euros}}',
    decline: 'Abgelehnt: {{title}}',
    counter: 'Gegenangebot über {{price, euros}} für {{title}}',
    withdraw: 'Zurückgezogen: {{title}}',
    allow_wallet: 'Sie können {{title}} jetzt per Wallet bezahlen',
    forbid_wallet: '{{title}} soll vor Ort bezahlt werden',
    settle_wallet: '{{price, euros}} für {{title}} sind in Ihrem Wallet',
    settle_in_person: 'Laut Geschäft haben Sie {{price, euros}} für {{title}} erhalten',
    settle_called_off: 'Abgesagt: {{title}}',
  },
  title: 'Angebot',
  tab: 'Angebote',
  mine: 'Meine Angebote',
  empty: 'Noch keine Angebote',
  emptyHint: 'Machen Sie ein paar Fotos, nennen Sie einen Preis und wählen Sie ein Geschäft.',
  sellSomething: 'Etwas verkaufen',
  show: 'Angezeigte Angebote',
  inboxEmpty: 'Keine Angebote',
  stage: {
    needs_reply: 'Offen',
    waiting: 'Wartet',
    to_settle: 'Zu zahlen',
    done: 'Erledigt',
  },
  stageHint: {
    needs_reply: 'Neue Angebote erscheinen hier, sobald sie eintreffen.',
    waiting: 'Hier warten Ihre Gegenangebote auf Antwort.',
    to_settle: 'Angenommene Angebote bleiben hier, bis Sie bezahlt haben.',
    done: 'Beendete Angebote werden hier aufbewahrt.',
  },
  condition: {
    new: 'Neu',
    like_new: 'Wie neu',
    used: 'Gebraucht',
    for_parts: 'Für Bastler',
  },
  situation: {
    submitted: 'Gesendet',
    countered: 'Gegenangebot',
    accepted: 'Angenommen',
    declined: 'Abgelehnt',
    withdrawn: 'Zurückgezogen',
    wallet: 'Per Wallet bezahlt',
    in_person: 'Vor Ort bezahlt',
    called_off: 'Abgesagt',
  },
  turn: {
    sender: {
      submitted: '{{name}} kann jetzt annehmen, ablehnen oder ein Gegenangebot machen.',
      countered: 'Sie sind dran: {{name}} bietet {{price, euros}}. Nehmen Sie an?',
      accepted:
        'Sie sind dran: Bringen Sie den Artikel zu {{name}} und erhalten Sie {{price, euros}}.',
      declined:
        'Diesmal kein Abschluss. Sie behalten den Artikel und können ein anderes Geschäft fragen.',
      withdrawn: 'Dieses Angebot ist zurückgezogen. Sie können es an ein anderes Geschäft senden.',
      wallet: 'Verkauft: {{name}} hat {{price, euros}} in Ihr Wallet gezahlt.',
      in_person: '{{name}} gibt an, Ihnen vor Ort {{price, euros}} gezahlt zu haben.',
      called_off:
        'Der Verkauf wurde abgesagt. Sie können das Angebot an ein anderes Geschäft senden.',
      suspended: '{{name}} ist gesperrt. Sie können vorerst nur abwarten oder das Angebot beenden.',
    },
    store: {
      submitted: 'Sie sind dran: {{name}} möchte {{price, euros}}.',
      countered: '{{name}} kann jetzt Ihre {{price, euros}} annehmen oder ablehnen.',
      accepted:
        '{{name}} bringt Ihnen den Artikel. Prüfen Sie ihn und zahlen Sie dann {{price, euros}}.',
      declined: 'Dieses Angebot endete ohne Abschluss.',
      withdrawn: 'Das Angebot von {{name}} wurde zurückgezogen.',
      wallet: 'Gekauft: Sie haben {{name}} {{price, euros}} aus Ihrem Wallet gezahlt.',
      in_person: 'Gekauft: Sie haben vermerkt, {{name}} vor Ort {{price, euros}} gezahlt zu haben.',
      called_off: 'Der Kauf wurde abgesagt. Es ist nichts zu zahlen.',
      suspended: 'Ihr Geschäft ist gesperrt, eine Einigung ist vorerst nicht möglich.',
    },
  },
  timeline: {
    submit: 'Angebot gesendet',
    accept: 'Preis angenommen',
    decline: 'Angebot abgelehnt',
    counter: 'Gegenangebot',
    withdraw: 'Angebot zurückgezogen',
    allow_wallet: 'Zahlung ins Wallet erlaubt',
    forbid_wallet: 'Zahlung vor Ort gewählt',
    settle_wallet: 'Ins Wallet gezahlt',
    settle_in_person: 'Zahlung vor Ort vermerkt',
    settle_called_off: 'Verkauf abgesagt',
  },
  counterPrice: 'Gegenangebot',
  agreedPrice: 'Vereinbarter Preis',
  lessThanAsked: '{{amount, euros}} weniger',
  moreThanAsked: '{{amount, euros}} mehr',
  details: 'Details',
  seller: 'Angeboten von',
  accept: {
    label: '{{price, euros}} annehmen',
    question: 'Mit {{price, euros}} einverstanden?',
    sender:
      'Danach bringen Sie den Artikel zu {{name}} und werden dort bezahlt. Bis zur Übergabe gehört er Ihnen.',
    store: 'Noch fließt kein Geld. Sie zahlen {{name}} erst, wenn Sie den Artikel gesehen haben.',
  },
  decline: {
    label: 'Ablehnen',
    question: '{{price, euros}} ablehnen?',
    sender: 'Damit endet das Angebot. Danach können Sie es an ein anderes Geschäft senden.',
    store: 'Damit endet das Angebot. Ein kurzer Hinweis hilft {{name}}, den Grund zu verstehen.',
  },
  withdraw: {
    label: 'Angebot zurückziehen',
    question: 'Angebot zurückziehen?',
    message:
      '{{name}} kann dann nicht mehr antworten. Sie können es an ein anderes Geschäft senden.',
  },
  counter: {
    label: 'Gegenangebot',
    title: 'Ihr Gegenangebot',
    message: '{{name}} möchte {{price, euros}}. Es ist nur ein Gegenangebot möglich.',
    price: 'Ihr Preis',
    percentOff: '−{{percent}} %',
    send: '{{price, euros}} bieten',
    sendWithoutPrice: 'Gegenangebot senden',
  },
  settling: {
    whereToBring: 'Hier geben Sie den Artikel ab',
    noAddress: 'Das Geschäft hat keine Adresse angegeben. Fragen Sie im Chat danach.',
    payment: 'So werden Sie bezahlt',
    allowWallet: 'Zahlung in mein Wallet erlauben',
    allowWalletHint:
      'Wallet-Guthaben ist für Einkäufe in dieser App. Bleibt der Schalter aus, werden Sie vor Ort bezahlt.',
    whenItArrives: 'Wenn Sie den Artikel gesehen haben',
    reason: 'Was ist der Grund?',
  },
  settle: {
    wallet: {
      label: '{{price, euros}} per Wallet zahlen',
      question: '{{price, euros}} zahlen?',
      message:
        'Das Geld geht sofort und endgültig an {{name}}. Ihr Guthaben beträgt {{balance, euros}}.',
    },
    in_person: {
      label: '{{price, euros}} vor Ort gezahlt',
      question: 'Haben Sie {{price, euros}} gezahlt?',
      message: '{{name}} sieht dies als Ihre Angabe. Es wird kein Guthaben gebucht.',
    },
    called_off: {
      label: 'Verkauf absagen',
      question: 'Verkauf absagen?',
      message:
        'Es fließt kein Geld, und der Artikel wechselt nicht den Besitzer. {{name}} sieht Ihren Grund.',
    },
  },
  sendAgain: 'An ein anderes Geschäft senden',
  next: 'Nächstes Angebot',
  nextOf: 'Nächstes Angebot (noch {{waiting}})',
  toInbox: 'Zurück zu den Angeboten',
} satisfies Texts['offers'];
