import { selectTexts } from '@/localization/language';

import { de } from './locales/de';
import { en } from './locales/en';

export const texts = selectTexts({ de, en });

export function getLockedLabel(kind: unknown): string {
  const entry = Object.entries(texts.locked.kinds).find(([name]) => name === kind);
  return entry?.[1] ?? texts.locked.kinds.other;
}
