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
  title: 'Réparation',
  list: 'Réparations',
  request: 'Demander une réparation',
  empty: 'Aucune réparation pour l’instant',
  emptyHint: {
    requester: 'Montrez la panne à une boutique et recevez un devis avant de décider.',
    store: 'Les demandes adressées à votre boutique s’affichent ici dès leur arrivée.',
  },
  issue: 'Quel est le problème ?',
  customer: 'Client',
  serviceType: 'Remise à la boutique',
  service: {
    visit_shop: 'Dépôt en boutique',
    pickup: 'Enlèvement',
  },
  pickupAddress: 'Adresse d’enlèvement',
  preferredDate: 'Jour souhaité',
  days_one: '{{count}} jour',
  days_other: '{{count}} jours',
  form: {
    photoHint: 'Montrez l’appareil entier et les dégâts de près.',
    brand: 'Marque',
    model: 'Modèle',
    serviceMeans: {
      visit_shop: 'Vous l’apportez',
      pickup: 'La boutique vient le chercher',
    },
    send: 'Envoyer la demande',
    sent: 'Demande envoyée',
    promise: 'Vous recevez d’abord un devis. Si vous l’acceptez, vous payez en boutique.',
  },
  status: {
    submitted: 'Envoyée',
    quoted: 'Devis établi',
    accepted: 'Acceptée',
    declined: 'Refusée',
    cancelled: 'Annulée',
    in_progress: 'En cours',
    ready: 'Prête',
    completed: 'Terminée',
  },
  turn: {
    requester: {
      submitted: '{{name}} vous répondra par un devis.',
      quoted: 'À vous : {{name}} peut réparer l’appareil pour {{price, euros}}.',
      in_progress: '{{name}} s’en occupe.',
      ready: 'Votre appareil est prêt. Vous réglerez {{price, euros}} à {{name}} en le récupérant.',
    },
    store: {
      submitted: 'À vous : {{name}} attend un devis.',
      quoted: '{{name}} étudie votre devis.',
      in_progress: 'Prévenez {{name}} quand l’appareil sera prêt.',
      ready: 'Terminez quand {{name}} aura récupéré l’appareil.',
    },
  },
  closed: {
    declined: 'Cette réparation n’aura pas lieu.',
    cancelled: 'Cette réparation a été annulée.',
    completed: 'L’appareil est réparé et rendu.',
  },
  quote: {
    open: 'Faire un devis',
    price: 'Prix de la réparation',
    takes: 'Délai estimé',
    days: 'Délai en jours',
    send: 'Envoyer le devis',
  },
  moves: {
    accept: {
      label: 'Accepter {{price, euros}}',
      message: 'Vous payez {{name}} en boutique et pouvez annuler jusqu’au début de la réparation.',
      question: 'D’accord pour {{price, euros}} ?',
    },
    decline: {
      label: 'Refuser',
      message: 'La demande prend fin, et nous prévenons {{name}}.',
      question: 'Refuser cette réparation ?',
    },
    cancel: {
      label: 'Annuler la demande',
      message: '{{name}} saura que vous n’avez plus besoin de la réparation.',
      question: 'Annuler cette demande ?',
    },
    start: {
      label: 'Commencer la réparation',
      message: '{{name}} ne pourra plus annuler.',
      question: 'Avez-vous l’appareil ?',
    },
    ready: {
      label: 'Marquer comme prête',
      message: '{{name}} saura que l’appareil est prêt.',
      question: 'Est-il réparé ?',
    },
    complete: {
      label: 'Terminer la réparation',
      message: 'À faire une fois l’appareil rendu à {{name}}.',
      question: 'L’avez-vous rendu ?',
    },
  },
  timeline: {
    submit: 'Demande envoyée',
    quote: 'Devis envoyé',
    accept: 'Devis accepté',
    decline: 'Réparation refusée',
    cancel: 'Demande annulée',
    start: 'Réparation commencée',
    ready: 'Appareil réparé',
    complete: 'Appareil rendu',
  },
  handover: {
    requester: {
      visit_shop: 'À vous : apportez l’appareil chez {{name}}.',
      pickup: '{{name}} viendra chercher l’appareil, puis commencera.',
    },
    store: {
      visit_shop: '{{name}} a accepté et apportera l’appareil. Commencez dès réception.',
      pickup: 'À vous : allez chercher l’appareil chez {{name}}, puis commencez.',
    },
  },
} satisfies Texts['repairs'];
