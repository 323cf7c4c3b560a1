const ALMOST_FULL_FRACTION = 0.9;

export interface Quota {
  usedBytes: number;
  quotaBytes: number;
}

export function computeUsedFraction({ usedBytes, quotaBytes }: Quota): number {
  return quotaBytes > 0 ? usedBytes / quotaBytes : 1;
}

export function isAlmostFull(quota: Quota): boolean {
  return computeUsedFraction(quota) >= ALMOST_FULL_FRACTION;
}
