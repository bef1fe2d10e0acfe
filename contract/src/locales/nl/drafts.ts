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
  notKept: 'Je apparaat is vol, dus dit concept wordt niet bewaard. Je kunt het wel versturen.',
} satisfies Texts['drafts'];
