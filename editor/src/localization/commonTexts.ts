import { selectTexts } from './language';
import { de } from './locales/de';
import { en } from './locales/en';

export const commonTexts = selectTexts({ de, en });
