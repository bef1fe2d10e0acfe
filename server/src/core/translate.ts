import type { Language } from '@marketplace/contract/languages';
import de from '@marketplace/contract/locales/de';
import en from '@marketplace/contract/locales/en';
import fr from '@marketplace/contract/locales/fr';
import nl from '@marketplace/contract/locales/nl';
import { textFormats } from '@marketplace/contract/textFormats';
import type { Text } from '@marketplace/contract/texts';
import { createInstance } from 'i18next';
import { withStandIns } from './standIns';

const i18n = createInstance();
await i18n.init({
  resources: {
    en: { translation: en },
    fr: { translation: fr },
    de: { translation: de },
    nl: { translation: nl },
  },
  interpolation: { escapeValue: false },
});
for (const [name, format] of Object.entries(textFormats)) {
  i18n.services.formatter?.add(name, (value: number, lng) => format(value, lng as Language));
}

/** Plain text. Whoever puts it in a page or a header escapes it there. */
export function translate({ key, params }: Text, language: Language): string {
  const sentence = i18n.t(key, { ...params, lng: language });
  return withStandIns(sentence, (standIn) => i18n.t(standIn, { lng: language }));
}
