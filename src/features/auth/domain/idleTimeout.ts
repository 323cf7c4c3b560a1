const MINUTE_MS = 60_000;
const SHARED_DEVICE_TIMEOUT_MS = 30 * MINUTE_MS;
const TRUSTED_DEVICE_TIMEOUT_MS = 30 * 24 * 60 * MINUTE_MS;

/** A negative `idleMs` counts too, so that setting the clock far back does not keep a session. */
export function exceedsIdleTimeout(idleMs: number, isTrustedDevice: boolean): boolean {
  const timeoutMs = isTrustedDevice ? TRUSTED_DEVICE_TIMEOUT_MS : SHARED_DEVICE_TIMEOUT_MS;
  return Math.abs(idleMs) >= timeoutMs;
}
