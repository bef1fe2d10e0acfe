export const languages = ['en', 'fr', 'de', 'nl'] as const;
export type Language = (typeof languages)[number];

export const fallbackLanguage: Language = 'en';

/** Each language under its own name, as a language picker shows it. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  nl: 'Nederlands',
};

/** The first language that we speak among tags such as `de-CH`, most wanted first. */
export function firstSpokenLanguage(tags: readonly string[]): Language | undefined {
  return tags
    .map((tag) => languages.find((language) => language === tag.toLowerCase().split('-')[0]))
    .find((language) => language !== undefined);
}
