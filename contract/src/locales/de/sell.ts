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
    like_new: 'Funktioniert, ohne Gebrauchsspuren',
    used: 'Funktioniert, mit Gebrauchsspuren',
    for_parts: 'Defekt oder unvollständig',
  },
  photoHint: {
    phones: 'Zeigen Sie Startbildschirm, Rückseite und Kratzer.',
    computers: 'Zeigen Sie Startbildschirm, Tastatur, Typenschild.',
    tablets: 'Zeigen Sie Startbildschirm, Rückseite und Ecken.',
    audio: 'Zeigen Sie Vorderseite, Anschlüsse und Kabel.',
    cameras: 'Zeigen Sie Gehäuse, Linse und Display.',
    gaming: 'Zeigen Sie Konsole, Controller und Kabel.',
    watches: 'Zeigen Sie Zifferblatt, Rückseite und Armband.',
    home: 'Zeigen Sie Gerät, Innenraum und Typenschild.',
    bikes: 'Zeigen Sie Seite, Schaltung und Rahmennummer.',
    other: 'Zeigen Sie den ganzen Artikel, auch Schäden.',
  },
} satisfies Texts['sell'];
