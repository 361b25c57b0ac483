import { getLocales } from 'expo-localization';

const DEFAULT_LOCALE_BY_LANGUAGE = {
  en: 'en-US',
  es: 'es-ES',
  pt: 'pt-BR',
  fr: 'fr-FR',
  de: 'de-DE',
  it: 'it-IT',
  pl: 'pl-PL',
};

function normalizeLocale(locale) {
  return locale.replaceAll('_', '-').toLowerCase();
}

/** Selects a variant of `language`: the user's own, else the default one, else any. Returns null without one. */
export function selectLocale(language, availableLocales) {
  const candidates = availableLocales.filter((locale) => normalizeLocale(locale).split('-')[0] === language);
  const deviceLocales = getLocales();
  const preferredLocales = [
    ...deviceLocales.map((locale) => locale.languageTag),
    `${language}-${deviceLocales[0].regionCode}`,
    DEFAULT_LOCALE_BY_LANGUAGE[language],
  ];
  const preferredCandidate = preferredLocales
    .map((preferred) => candidates.find((locale) => normalizeLocale(locale) === normalizeLocale(preferred)))
    .find(Boolean);
  return preferredCandidate ?? candidates[0] ?? null;
}
