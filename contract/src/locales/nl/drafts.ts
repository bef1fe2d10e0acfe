import type { Texts } from '../../texts';

export default {
  category: 'Categorie',
  waitingForPhotos: 'Wachten op je foto’s…',
  discard: 'Concept wissen',
  discardQuestion: 'Dit concept wissen?',
  discardWarning: 'De foto’s en tekst worden verwijderd.',
  alreadySent: 'Al verstuurd',
  alreadySentDetail:
    'Je eerdere poging is wel bij de winkel aangekomen, zonder je laatste wijzigingen.',
  viewSent: 'Bekijk wat is verstuurd',
  sendAsWell: 'Dit ook versturen',
} satisfies Texts['drafts'];
