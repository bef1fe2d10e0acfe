import type { Texts } from '../../texts';

export default {
  nameNeedsLetter: 'Der Name muss mindestens einen Buchstaben enthalten.',
  nameTaken:
    'Ein anderes Geschäft trägt diesen Namen. Wählen Sie einen anderen oder ergänzen Sie Ihren Ort.',
  nameFixed:
    'Wir haben diesen Namen geprüft, daher lässt sich hier nur die Schreibweise ändern. Für einen neuen Namen schreiben Sie dem Support.',
  onlyOne: 'Sie haben bereits ein Geschäft.',
  notice: {
    verified: '{{name}} ist verifiziert und ab jetzt zu finden.',
    suspended: '{{name}} ist gesperrt.',
    suspendedBecause: '{{name}} ist gesperrt: {{note}}',
    renamed: 'Ihr Geschäft heißt jetzt {{name}}.',
  },
} satisfies Texts['myStore'];
