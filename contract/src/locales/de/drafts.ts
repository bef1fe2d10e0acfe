import type { Texts } from '../../texts';

export default {
  category: 'Kategorie',
  waitingForPhotos: 'Ihre Fotos werden noch hochgeladen …',
  discard: 'Entwurf verwerfen',
  discardQuestion: 'Diesen Entwurf verwerfen?',
  discardWarning: 'Fotos und Text werden entfernt.',
  alreadySent: 'Bereits gesendet',
  alreadySentDetail:
    'Ihr früherer Versuch ist beim Geschäft angekommen, ohne Ihre letzten Änderungen.',
  viewSent: 'Gesendetes ansehen',
  sendAsWell: 'Dies zusätzlich senden',
  notKept:
    'Ihr Gerätespeicher ist voll, daher wird der Entwurf nicht gespeichert. Senden können Sie ihn trotzdem.',
} satisfies Texts['drafts'];
