import { getLocales } from 'expo-localization';

import { useAppearanceStore } from '../theme/appearanceStore';

export type Language = 'de' | 'en';

function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode === 'de' || languageCode === 'en';
}

const systemLanguage =
  getLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage) ?? 'de';

export function useLanguage(): Language {
  const preference = useAppearanceStore((appearance) => appearance.language);
  return preference === 'system' ? systemLanguage : preference;
}
