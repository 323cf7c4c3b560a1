import { z } from 'zod';

import { findInvalidExtension, parseExtensionList } from '../domain/blockedExtensions';
import { parseGigabytes } from '../domain/gigabytes';
import type { useAdminTranslation } from './useAdminTranslation';

type Translate = ReturnType<typeof useAdminTranslation>;

const MAX_LINK_DAYS = 3650;

export function createGigabyteSchema(t: Translate) {
  return z
    .string()
    .transform(parseGigabytes)
    .pipe(z.number(t('quota.invalid')));
}

function createDayCountSchema(t: Translate) {
  const message = t('settings.invalidDays', { count: MAX_LINK_DAYS });
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(1, message).max(MAX_LINK_DAYS, message));
}

function createExtensionListSchema(t: Translate) {
  return z
    .string()
    .transform(parseExtensionList)
    .superRefine((extensions, context) => {
      const entry = findInvalidExtension(extensions);
      if (entry) context.addIssue(t('settings.invalidExtension', { entry }));
    });
}

export function createSettingsSchema(t: Translate) {
  return z
    .object({
      allowPublicLinks: z.boolean(),
      allowStudentPublicLinks: z.boolean(),
      defaultLinkDays: createDayCountSchema(t),
      maxLinkDays: createDayCountSchema(t),
      defaultUserQuotaBytes: createGigabyteSchema(t),
      defaultTeacherQuotaBytes: createGigabyteSchema(t),
      defaultSpaceQuotaBytes: createGigabyteSchema(t),
      blockedExtensions: createExtensionListSchema(t),
    })
    .refine((settings) => settings.defaultLinkDays <= settings.maxLinkDays, {
      path: ['defaultLinkDays'],
      message: t('settings.defaultAboveMaximum'),
    });
}
