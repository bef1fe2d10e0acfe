import type { Texts } from '../../texts';

export default {
  invalid: 'Deze waarde is ongeldig.',
  required: 'Vul dit in.',
  tooShort: 'Gebruik minstens {{min}} tekens.',
  tooLong: 'Gebruik maximaal {{max}} tekens.',
  unstorable: 'Hier staat een teken in dat niet kan worden opgeslagen. Typ het opnieuw.',
  email: 'Vul een e-mailadres in, zoals naam@example.com.',
  country: 'Kies een land.',
  category: 'Kies een categorie.',
  priceRange: 'Vul een bedrag in van {{min, euros}} tot {{max, euros}}.',
  priceAmbiguous:
    'Dit is op twee manieren te lezen. Schrijf {{thousands}} voor hele euro’s of {{withCents}} voor euro’s en centen.',
} satisfies Texts['fields'];
