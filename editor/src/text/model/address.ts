const EMAIL_ADDRESS = /^(mailto:)?([^\s@:/]+@[^\s@/]+\.[^\s@/]+)$/i;
const WEB_SCHEME = /^https?:\/\//i;
const DOMAIN = /^[^\s./:@]+(\.[^\s./:@]+)+([/:?#]|$)/;

/** Completes what people type, such as "schule.de", to a URL. Returns null for anything else. */
export function normalizeAddress(input: string): string | null {
  const address = input.trim();
  const emailAddress = EMAIL_ADDRESS.exec(address)?.[2];
  if (emailAddress) return `mailto:${emailAddress}`;
  if (!WEB_SCHEME.test(address) && !DOMAIN.test(address)) return null;
  try {
    return new URL(WEB_SCHEME.test(address) ? address : `https://${address}`).href;
  } catch {
    return null;
  }
}
