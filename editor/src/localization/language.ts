export type Language = 'de' | 'en';

/** The user's language, which the server writes to `<html lang>`. */
export const language: Language = document.documentElement.lang === 'en' ? 'en' : 'de';

/** Returns the texts of the user's language. The German ones define the required keys. */
export function selectTexts<Texts>(textsByLanguage: { de: Texts; en: NoInfer<Texts> }): Texts {
  return textsByLanguage[language];
}
