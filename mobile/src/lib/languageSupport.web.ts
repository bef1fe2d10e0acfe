import i18next from 'i18next';

// A screen reader picks its voice, and the browser its hyphenation, by this.
i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});
