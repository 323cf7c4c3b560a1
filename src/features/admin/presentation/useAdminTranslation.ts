import { createTranslationHook } from '@/infrastructure/localization';

import { de } from './locales/de';
import { en } from './locales/en';

export const useAdminTranslation = createTranslationHook({ de, en });
