import { z } from 'zod';

import type { Translate } from '@/infrastructure/localization';

import type { de } from './locales/de';

const MAX_COMMENT_LENGTH = 5000;

export function createCommentBodySchema(t: Translate<typeof de>): z.ZodString {
  return z.string().trim().min(1, t('empty')).max(MAX_COMMENT_LENGTH, t('tooLong'));
}
