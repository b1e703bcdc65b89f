export const PRODUCT_IDS = ['pro_monthly', 'pro_yearly', 'pro_lifetime'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Entitlement {
  tier: 'free' | 'pro';
  /** On the free tier, the product that lapsed. */
  productId: ProductId | null;
  /** Null for the free tier and for a lifetime purchase. On Android it is an estimate: never show it. */
  expiresAt: string | null;
  lastVerifiedAt: string;
}

/** A paid, unexpired product, as the store reports it. */
export interface OwnedProduct {
  productId: ProductId;
  /** Null for a lifetime purchase. */
  expiresAt: string | null;
  /** The product that the next renewal bills. Null when nothing renews. */
  renewalProductId: ProductId | null;
}

/** 'grace': the subscription passed `expiresAt` and no renewal has been verified yet. */
export type PlanStatus = 'free' | 'active' | 'grace' | 'lapsed';

const GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

const PERIOD_MONTH_COUNTS: Record<ProductId, number | null> = {
  pro_monthly: 1,
  pro_yearly: 12,
  pro_lifetime: null,
};

export function isProductId(id: unknown): id is ProductId {
  return PRODUCT_IDS.some((productId) => productId === id);
}

export function isSubscription(productId: ProductId): boolean {
  return PERIOD_MONTH_COUNTS[productId] !== null;
}

/** `entitlement` is null until the store has reported a purchase. */
export function getPlanStatus(entitlement: Entitlement | null, now: Date): PlanStatus {
  if (!entitlement?.productId) return 'free';
  if (entitlement.tier === 'free') return 'lapsed';
  const overdueMs = now.getTime() - getExpiryMs(entitlement);
  if (overdueMs <= 0) return 'active';
  return overdueMs <= GRACE_PERIOD_MS ? 'grace' : 'lapsed';
}

export function hasProAccess(entitlement: Entitlement | null, now: Date): boolean {
  const status = getPlanStatus(entitlement, now);
  return status === 'active' || status === 'grace';
}

/** Applies the store's complete list of owned products. The one that lasts longest wins. */
export function applyOwnedProducts(
  cached: Entitlement | null,
  products: readonly OwnedProduct[],
  now: Date,
): Entitlement | null {
  if (products.length > 0) {
    const longest = products.reduce((best, next) =>
      getExpiryMs(next) > getExpiryMs(best) ? next : best,
    );
    return createProEntitlement(longest, now);
  }
  if (cached?.tier !== 'pro') return cached;
  return { ...cached, tier: 'free', expiresAt: null, lastVerifiedAt: now.toISOString() };
}

/** Applies one transaction. It says nothing about other products, so it never shortens Pro. */
export function applyPurchasedProduct(
  cached: Entitlement | null,
  product: OwnedProduct,
  now: Date,
): Entitlement {
  if (cached?.tier === 'pro' && getExpiryMs(cached) > getExpiryMs(product)) return cached;
  return createProEntitlement(product, now);
}

/** Returns the first end of a billing period after `now`, or null for a lifetime purchase. */
export function estimateExpiry(productId: ProductId, signedUpAt: Date, now: Date): string | null {
  const monthCount = PERIOD_MONTH_COUNTS[productId];
  if (monthCount === null) return null;
  for (let periodCount = 1; ; periodCount += 1) {
    const periodEnd = new Date(signedUpAt);
    // A day that the month lacks overflows into the next, up to three days in the user's favour.
    periodEnd.setUTCMonth(signedUpAt.getUTCMonth() + periodCount * monthCount);
    const isElapsed = periodEnd.getTime() <= now.getTime();
    if (!isElapsed) return periodEnd.toISOString();
  }
}

function createProEntitlement({ productId, expiresAt }: OwnedProduct, now: Date): Entitlement {
  return { tier: 'pro', productId, expiresAt, lastVerifiedAt: now.toISOString() };
}

function getExpiryMs({ expiresAt }: { expiresAt: string | null }): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}
