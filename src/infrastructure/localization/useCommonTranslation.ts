import { createTranslationHook } from './createTranslationHook';
import { de } from './locales/de';
import { en } from './locales/en';

export const useCommonTranslation = createTranslationHook({ de, en });
