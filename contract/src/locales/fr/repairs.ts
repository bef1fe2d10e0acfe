import type { Texts } from '../../texts';

export default {
  chooseService: 'Choisissez comment l’appareil arrive à la boutique.',
  dateRequired: 'Choisissez un jour pour l’enlèvement.',
  dateTooSoon: 'Choisissez demain ou un jour ultérieur.',
  etaRange: 'Saisissez un nombre entier de jours, de {{min}} à {{max}}.',
  storeSuspended:
    'Cette boutique est suspendue : aucun devis ne peut être envoyé ni accepté pour l’instant.',
  notice: {
    submit: 'Nouvelle demande de réparation : {{device}}',
    quote: 'Devis de {{price, euros}} pour {{device}}',
    accept: 'Devis accepté : {{device}} pour {{price, euros}}',
    decline: 'Réparation refusée : {{device}}',
    cancel: 'Réparation annulée : {{device}}',
    start: 'Réparation commencée : {{device}}',
    ready: 'Réparé et prêt : {{device}}',
    complete: 'Réparation terminée : {{device}}',
  },
} satisfies Texts['repairs'];
