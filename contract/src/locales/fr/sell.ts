import type { Texts } from '../../texts';

export default {
  tab: 'Vendre',
  title: 'Titre',
  titleExample: 'Marque et modèle',
  condition: 'État',
  description: 'Description',
  descriptionExample: 'Âge, défauts, accessoires fournis',
  askingPrice: 'Prix demandé',
  send: 'Envoyer l’offre',
  sent: 'Offre envoyée',
  cannotResend: 'Seule une de vos offres, une fois terminée, peut être renvoyée.',
  promise:
    'Seule la boutique choisie voit l’offre. Elle paie à la remise de l’article, qui reste à vous d’ici là.',
  replaceQuestion: 'Remplacer votre brouillon ?',
  replaceWarning: 'Vous avez une offre non envoyée. « {{title}} » prendra sa place.',
  replace: 'Remplacer le brouillon',
  prefilled: 'Tout est rempli. Choisissez une autre boutique.',
  conditionMeans: {
    new: 'Jamais utilisé, dans sa boîte',
    like_new: 'Fonctionne, sans trace d’usure',
    used: 'Fonctionne, avec des traces d’usure',
    for_parts: 'En panne ou incomplet',
  },
  photoHint: {
    phones: 'Montrez l’écran allumé, le dos et les rayures.',
    computers: 'Montrez l’écran allumé, le clavier et l’étiquette.',
    tablets: 'Montrez l’écran allumé, le dos et les coins.',
    audio: 'Montrez la façade, les prises et les câbles.',
    cameras: 'Montrez le boîtier, la lentille et l’écran.',
    gaming: 'Montrez la console, les manettes et les câbles.',
    watches: 'Montrez le cadran, le fond et le bracelet.',
    home: 'Montrez l’appareil, l’intérieur et l’étiquette.',
    bikes: 'Montrez le profil, les vitesses et le n° de cadre.',
    other: 'Montrez l’article entier et ses défauts.',
  },
} satisfies Texts['sell'];
