export interface Entitlement {
  tier: 'free' | 'pro';
  productId: string | null;
  /** Null for the free tier and for a lifetime purchase. */
  expiresAt: string | null;
  lastVerifiedAt: string;
}

const GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

/** `entitlement` is null until the store has answered once. */
export function hasProAccess(entitlement: Entitlement | null, now: Date): boolean {
  if (entitlement?.tier !== 'pro') return false;
  const { expiresAt } = entitlement;
  return expiresAt === null || now.getTime() <= Date.parse(expiresAt) + GRACE_PERIOD_MS;
}
