import { isJSON } from 'es-toolkit';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).nullish(),
});

/** A refusal by the server or, with status 0, a request that failed without an answer from it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

/** Throws if `body` is not the API's error format, as with a proxy's or captive portal's page. */
export function parseApiError(status: number, body: string): ApiError {
  // A proxy refuses a large body with its own page, and would refuse it again.
  if (status === 413 && !isJSON(body)) {
    return new ApiError(status, 'payload_too_large', 'A proxy refused the request body.');
  }
  const { code, message, details } = errorBodySchema.parse(JSON.parse(body));
  return new ApiError(status, code, message, details ?? {});
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error', 'timeout');
}

/** True if the resource is gone or the user may no longer read it. */
export function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found', 'permission_denied');
}
