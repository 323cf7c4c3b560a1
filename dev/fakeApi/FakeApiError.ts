/** Thrown by a handler, it becomes the API's error response. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`The fake API refused the request with status=${status} code=${code}`);
  }
}
