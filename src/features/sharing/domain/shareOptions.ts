import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { LinkPolicy, Share } from '@/infrastructure/api/generated/schema';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const shareOptionsSchema = z.object({
  permission: z.enum(['view', 'comment', 'edit', 'download']),
  hasExpiry: z.boolean(),
  /** Only its calendar day counts, so the device's time zone cannot shift the date. */
  expiryDate: z.date(),
  hasPassword: z.boolean(),
  password: z.string().trim(),
});

export type ShareOptions = z.infer<typeof shareOptionsSchema>;

/** When `share` is edited and has a password, an empty field keeps that password. */
export function createShareOptionsSchema(passwordMessage: string, share?: Share) {
  return shareOptionsSchema.refine(
    ({ hasPassword, password }) =>
      !hasPassword ||
      (share?.hasPassword && password === '') ||
      [...password].length >= MIN_PASSWORD_LENGTH,
    { path: ['password'], message: passwordMessage },
  );
}

export function getInitialOptions(policy: LinkPolicy, share: Partial<Share> = {}): ShareOptions {
  return {
    permission: share.permission ?? 'view',
    hasExpiry: Boolean(share.expiryDate),
    expiryDate: parseISO(share.expiryDate ?? policy.defaultExpiryDate),
    hasPassword: share.hasPassword ?? false,
    password: '',
  };
}

/** Builds the request for a new share or for changes to `share`. Undefined keeps a value. */
export function buildShareRequest(options: ShareOptions, share?: Share) {
  const expiryDate = options.hasExpiry
    ? formatISO(options.expiryDate, { representation: 'date' })
    : null;
  return {
    permission: options.permission,
    // An unchanged date stays valid even if the school has lowered its maximum since.
    expiryDate: expiryDate === share?.expiryDate ? undefined : expiryDate,
    password: options.hasPassword ? options.password || undefined : null,
  };
}
