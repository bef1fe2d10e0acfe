import type { Texts } from '../../texts';

export default {
  name: 'European Marketplace',
  back: 'Terug',
  close: 'Sluiten',
  cancel: 'Annuleren',
  retry: 'Opnieuw proberen',
  loading: 'Laden',
  optional: '{{label}} (optioneel)',
  verified: 'Geverifieerde winkel',
  showPassword: 'Wachtwoord tonen',
  hidePassword: 'Wachtwoord verbergen',
  offline: 'Je bent offline',
  needsConnection: 'Hiervoor heb je verbinding nodig. Probeer het zodra je weer online bent.',
  noAnswer: 'Er kwam geen antwoord. Controleer je verbinding en probeer het opnieuw.',
  notStored: 'Nog niet op dit apparaat',
  loadsWhenOnline: 'Het wordt geladen zodra je weer online bent.',
  loadFailed: 'Laden is niet gelukt',
  notFound: {
    title: 'Niet gevonden',
    hint: 'De link klopt niet of hoort bij een ander account.',
    leave: 'Naar de startpagina',
  },
  choose: 'Kiezen',
  leave: {
    question: 'Verlaten zonder op te slaan?',
    warning: 'Je wijzigingen gaan verloren.',
    confirm: 'Wijzigingen negeren',
  },
} satisfies Texts['app'];
