import type { Texts } from '../../texts';

export default {
  tab: 'Verkopen',
  title: 'Titel',
  titleExample: 'Merk en model',
  condition: 'Staat',
  description: 'Beschrijving',
  descriptionExample: 'Leeftijd, gebreken, wat erbij zit',
  askingPrice: 'Vraagprijs',
  send: 'Aanbod versturen',
  sent: 'Aanbod verstuurd',
  cannotResend: 'Alleen een afgelopen aanbod van jezelf kun je opnieuw versturen.',
  promise:
    'Alleen de gekozen winkel ziet dit. Het artikel blijft van jou tot je het overhandigt, en dan betaalt de winkel.',
  replaceQuestion: 'Je concept vervangen?',
  replaceWarning:
    'Je hebt een aanbod dat nog niet is verstuurd. ‘{{title}}’ komt ervoor in de plaats.',
  replace: 'Concept vervangen',
  prefilled: 'Alles is ingevuld. Kies een andere winkel.',
  conditionMeans: {
    new: 'Ongebruikt, nog in de doos',
    like_new: 'Werkt, zonder sporen van gebruik',
    used: 'Werkt, met sporen van gebruik',
    for_parts: 'Kapot of niet compleet',
  },
  photoHint: {
    phones: 'Toon het beginscherm, de achterkant en krassen.',
    computers: 'Toon beginscherm, toetsenbord en typeplaatje.',
    tablets: 'Toon beginscherm, achterkant en hoeken.',
    audio: 'Toon de voorkant, de aansluitingen en de kabels.',
    cameras: 'Toon de body, het lensglas en het scherm.',
    gaming: 'Toon de console, de controllers en de kabels.',
    watches: 'Toon de wijzerplaat, de achterkant en de band.',
    home: 'Toon apparaat, binnenkant en typeplaatje.',
    bikes: 'Toon zijkant, versnellingen en framenummer.',
    other: 'Toon het hele artikel, ook eventuele schade.',
  },
} satisfies Texts['sell'];
