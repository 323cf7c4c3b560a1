import { z } from 'zod';

import type { Translate } from '@/infrastructure/localization';

import type { de } from './locales/de';

const MAX_SPACE_NAME_LENGTH = 255;

export function createSpaceNameSchema(t: Translate<typeof de>): z.ZodString {
  return z.string().trim().min(1, t('name.empty')).max(MAX_SPACE_NAME_LENGTH, t('name.tooLong'));
}
