import type { Texts } from '../../texts';

export default {
  tab: 'Verkaufen',
  title: 'Titel',
  titleExample: 'Marke und Modell',
  condition: 'Zustand',
  description: 'Beschreibung',
  descriptionExample: 'Alter, Mängel, Zubehör',
  askingPrice: 'Wunschpreis',
  send: 'Angebot senden',
  sent: 'Angebot gesendet',
  cannotResend: 'Nur ein eigenes, beendetes Angebot lässt sich erneut senden.',
  promise:
    'Das sieht nur das gewählte Geschäft. Es zahlt bei Übergabe, bis dahin gehört der Artikel Ihnen.',
  replaceQuestion: 'Ihren Entwurf ersetzen?',
  replaceWarning: 'Sie haben ein noch nicht gesendetes Angebot. „{{title}}“ tritt an seine Stelle.',
  replace: 'Entwurf ersetzen',
  prefilled: 'Alles ausgefüllt. Wählen Sie ein anderes Geschäft.',
  conditionMeans: {
    new: 'Unbenutzt, originalverpackt',
    like_new: 'Funktioniert, keine Spuren',
    used: 'Funktioniert, mit Spuren',
    for_parts: 'Defekt oder unvollständig',
  },
  photoHint: {
    phones: 'Zeigen Sie das eingeschaltete Display, die Rückseite und Kratzer.',
    computers: 'Zeigen Sie das laufende Gerät, die Tastatur und das Typenschild.',
    tablets: 'Zeigen Sie das eingeschaltete Display, die Rückseite und die Ecken.',
    audio: 'Zeigen Sie die Vorderseite, die Anschlüsse und die Kabel.',
    cameras: 'Zeigen Sie Gehäuse, Linse und Display.',
    gaming: 'Zeigen Sie Konsole, Controller und Kabel.',
    watches: 'Zeigen Sie Zifferblatt, Rückseite und Armband.',
    home: 'Zeigen Sie das ganze Gerät, das Innere und das Typenschild.',
    bikes: 'Zeigen Sie die Seite, die Schaltung und die Rahmennummer.',
    other: 'Zeigen Sie den ganzen Artikel bei gutem Licht, auch Schäden.',
  },
} satisfies Texts['sell'];
