import type { Texts } from '../../texts';

export default {
  stockRange: 'Geben Sie eine ganze Zahl von {{min}} bis {{max}} ein.',
  needsStore: 'Eröffnen Sie ein Geschäft, bevor Sie Produkte anlegen.',
  stockMoved:
    'Der Bestand hat sich inzwischen geändert und beträgt jetzt {{stock}}. Prüfen Sie Ihre Zahl und speichern Sie erneut.',
} satisfies Texts['products'];
