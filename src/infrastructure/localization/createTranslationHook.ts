import { I18n } from 'i18n-js';

import { useLanguage, type Language } from './useLanguage';

type Message = string | { one: string; other: string };

/** The dotted paths of all messages in a locale file. */
export type MessageKey<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends Message
    ? Key
    : `${Key}.${MessageKey<Messages[Key]>}`;
}[keyof Messages & string];

type MessageValues = Record<string, string | number>;

export type Translate<Messages> = (key: MessageKey<Messages>, values?: MessageValues) => string;

/** Substitutes in one pass; the default also expands placeholders inside a user's file name. */
function interpolateValues(i18n: I18n, message: string, values: MessageValues): string {
  return message.replace(/%\{(\w+)\}/g, (placeholder, name: string) => {
    const value = values[name] ?? placeholder;
    return name === 'count' ? value.toLocaleString(i18n.locale) : String(value);
  });
}

export function createTranslator<Messages extends object>(
  language: Language,
  messages: Messages,
): Translate<Messages> {
  const i18n = new I18n({ [language]: messages }, { locale: language });
  i18n.interpolate = interpolateValues;
  return (key, values) => i18n.t(key, values);
}

/** Returns a feature's hook for its own locale files. `en` must have every key of `de`. */
export function createTranslationHook<Messages extends object>(locales: {
  de: Messages;
  en: NoInfer<Messages>;
}): () => Translate<Messages> {
  const translators = {
    de: createTranslator('de', locales.de),
    en: createTranslator<Messages>('en', locales.en),
  };
  return function useTranslation() {
    return translators[useLanguage()];
  };
}
