import type { Language } from '@marketplace/contract/languages';
import type { Texts } from '@marketplace/contract/texts';
import i18next, { type Resource } from 'i18next';

// A screen reader picks its voice, and the browser its hyphenation, by this.
i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

export const bundledTexts: Resource = {};

const scripts: Record<Language, () => Promise<{ default: Texts }>> = {
  en: () => import('@marketplace/contract/locales/en'),
  fr: () => import('@marketplace/contract/locales/fr'),
  de: () => import('@marketplace/contract/locales/de'),
  nl: () => import('@marketplace/contract/locales/nl'),
};
const retryDelayMs = 2000;
const fetches: Partial<Record<Language, Promise<void>>> = {};

async function fetchUntilHere(language: Language): Promise<void> {
  try {
    i18next.addResourceBundle(language, 'translation', (await scripts[language]()).default);
  } catch {
    await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
    await fetchUntilHere(language);
  }
}

export function fetchTexts(language: Language): Promise<void> {
  return (fetches[language] ??= fetchUntilHere(language));
}
