import type { Texts } from '../../texts';

export default {
  stockRange: 'Vul een heel getal van {{min}} tot {{max}} in.',
  needsStore: 'Open een winkel voordat je producten toevoegt.',
  stockMoved:
    'De voorraad is intussen veranderd en is nu {{stock}}. Controleer je aantal en sla opnieuw op.',
} satisfies Texts['products'];
