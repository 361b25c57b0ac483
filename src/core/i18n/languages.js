/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  pt: 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pl: 'Polski',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

export function chooseLanguage(preferredLanguageCodes) {
  return preferredLanguageCodes.find((code) => LANGUAGES.includes(code)) ?? 'en';
}
