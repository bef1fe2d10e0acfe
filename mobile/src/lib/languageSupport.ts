// Hermes has no Intl.PluralRules, which i18next needs.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/nl.js';
import type { Language } from '@marketplace/contract/languages';
import de from '@marketplace/contract/locales/de';
import en from '@marketplace/contract/locales/en';
import fr from '@marketplace/contract/locales/fr';
import nl from '@marketplace/contract/locales/nl';
import type { Resource } from 'i18next';

export const bundledTexts: Resource = {
  en: { translation: en },
  fr: { translation: fr },
  de: { translation: de },
  nl: { translation: nl },
};

/** Resolves once i18next has the language's texts. A phone has them all from the start. */
export function fetchTexts(_language: Language): Promise<void> {
  return Promise.resolve();
}
