import { selectTexts } from '@/localization/language';

import { de } from './locales/de';
import { en } from './locales/en';

export const texts = selectTexts({ de, en });
