import { getLocales } from 'expo-localization';

export const localization = {
  getLanguageCodes: () =>
    getLocales()
      .map((locale) => locale.languageCode)
      .filter(Boolean),

  getRegionCode: () => getLocales()[0].regionCode,
};
