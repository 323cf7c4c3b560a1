import { createTranslationHook } from '@/infrastructure/localization';

import { de } from './locales/de';
import { en } from './locales/en';

export const useEditorTranslation = createTranslationHook({ de, en });
