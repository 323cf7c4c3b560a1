import { z } from 'zod';

import { useFormatters } from './formatters';
import { de } from './locales/de';
import { useCommonTranslation } from './useCommonTranslation';

type KnownErrorCode = keyof typeof de.errors;

/** Matches an `ApiError` and a refusal that the operation queue restored from storage. */
const errorSchema = z
  .object({
    code: z.string(),
    details: z
      .object({ freeBytes: z.number(), extension: z.string(), maxNodeCount: z.number() })
      .partial()
      .catch({}),
  })
  .catch({ code: 'unknown', details: {} });

function isKnownErrorCode(code: string): code is KnownErrorCode {
  return code in de.errors;
}

export function getErrorCode(error: unknown): string {
  return errorSchema.parse(error).code;
}

/** Returns a function that turns any thrown value into a sentence for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const t = useCommonTranslation();
  const { formatByteCount, formatNumber } = useFormatters();

  return (error) => {
    const { code, details } = errorSchema.parse(error);
    return t(`errors.${isKnownErrorCode(code) ? code : 'unknown'}`, {
      freeSize: formatByteCount(details.freeBytes ?? 0),
      extension: details.extension ?? '',
      maxNodeCount: formatNumber(details.maxNodeCount ?? 0),
    });
  };
}
