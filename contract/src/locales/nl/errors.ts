import type { Texts } from '../../texts';

export default {
  invalid: 'Controleer de gemarkeerde velden.',
  unreadable: 'Het verzoek kon niet worden gelezen.',
  signedOut: 'Log in om verder te gaan.',
  adminsOnly: 'Alleen een beheerder kan dit doen.',
  notFound: 'Dat konden we niet vinden.',
  otherPartysMove: 'Deze stap is aan de andere partij.',
  statusChanged: 'Er is intussen iets veranderd, dus deze stap kan niet meer.',
  keyReused: 'Dit is al verstuurd, met andere gegevens.',
  tooLarge: 'Dat is te groot om te versturen.',
  tooFast: 'Te veel pogingen. Wacht even en probeer het opnieuw.',
  internal: 'Er ging bij ons iets mis. Probeer het zo opnieuw.',
  unavailable: 'De dienst is even niet beschikbaar. Probeer het zo opnieuw.',
  photosUnavailable:
    'Foto’s kunnen nu even niet worden opgeslagen of getoond. Probeer het zo opnieuw.',
} satisfies Texts['errors'];
