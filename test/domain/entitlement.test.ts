import {
  applyOwnedProducts,
  applyPurchasedProduct,
  estimateExpiry,
  getPlanStatus,
  hasProAccess,
} from '../../src/domain/entitlement';
import type { OwnedProduct } from '../../src/domain/entitlement';
import { buildEntitlement } from '../support/entitlements';

const NOW = new Date('2027-01-08T00:00:00.000Z');
const MONTHLY: OwnedProduct = {
  productId: 'pro_monthly',
  expiresAt: '2027-02-01T00:00:00.000Z',
  renewalProductId: 'pro_monthly',
};
const LIFETIME: OwnedProduct = {
  productId: 'pro_lifetime',
  expiresAt: null,
  renewalProductId: null,
};

describe('a subscription that expires on 1 February', () => {
  const entitlement = buildEntitlement('pro_monthly', '2027-02-01T00:00:00.000Z');

  test.each([
    ['2027-02-01T00:00:00.000Z', 'active'],
    ['2027-02-01T00:00:00.001Z', 'grace'],
    ['2027-02-08T00:00:00.000Z', 'grace'],
    ['2027-02-08T00:00:00.001Z', 'lapsed'],
  ])('at %s is %s', (time, expected) => {
    expect(getPlanStatus(entitlement, new Date(time))).toBe(expected);
  });

  test('gives Pro in the last millisecond of the 7-day grace period', () => {
    expect(hasProAccess(entitlement, new Date('2027-02-08T00:00:00.000Z'))).toBe(true);
  });

  test('gives no Pro one millisecond after the grace period', () => {
    expect(hasProAccess(entitlement, new Date('2027-02-08T00:00:00.001Z'))).toBe(false);
  });
});

test('a lifetime purchase never expires', () => {
  expect(hasProAccess(buildEntitlement('pro_lifetime'), new Date('2127-01-01'))).toBe(true);
});

test('a user who never bought is free, not lapsed', () => {
  expect(getPlanStatus(null, NOW)).toBe('free');
});

describe('applyOwnedProducts', () => {
  test('records the expiry and the time of verification', () => {
    expect(applyOwnedProducts(null, [MONTHLY], NOW)).toEqual({
      tier: 'pro',
      productId: 'pro_monthly',
      expiresAt: MONTHLY.expiresAt,
      lastVerifiedAt: NOW.toISOString(),
    });
  });

  test('prefers a lifetime purchase to a subscription', () => {
    expect(applyOwnedProducts(null, [MONTHLY, LIFETIME], NOW)?.productId).toBe('pro_lifetime');
  });

  test('ends Pro without a grace period when the store verifies that nothing is owned', () => {
    const cached = buildEntitlement('pro_monthly', MONTHLY.expiresAt);
    expect(getPlanStatus(applyOwnedProducts(cached, [], NOW), NOW)).toBe('lapsed');
  });

  test('records nothing for a free user who owns nothing', () => {
    expect(applyOwnedProducts(null, [], NOW)).toBeNull();
  });
});

describe('applyPurchasedProduct', () => {
  test('keeps a lifetime purchase when a subscription renews', () => {
    const cached = buildEntitlement('pro_lifetime');
    expect(applyPurchasedProduct(cached, MONTHLY, NOW)).toBe(cached);
  });

  test('extends a subscription on renewal', () => {
    const cached = buildEntitlement('pro_monthly', '2027-01-01T00:00:00.000Z');
    expect(applyPurchasedProduct(cached, MONTHLY, NOW).expiresAt).toBe(MONTHLY.expiresAt);
  });

  test('gives Pro again after a refunded lifetime purchase', () => {
    const refunded = applyOwnedProducts(buildEntitlement('pro_lifetime'), [], NOW);
    expect(applyPurchasedProduct(refunded, MONTHLY, NOW).tier).toBe('pro');
  });
});

test.each([
  ['pro_monthly', '2027-01-05T00:00:00.000Z', '2027-02-05T00:00:00.000Z'],
  ['pro_monthly', '2025-03-20T00:00:00.000Z', '2027-01-20T00:00:00.000Z'],
  ['pro_monthly', '2026-12-08T00:00:00.000Z', '2027-02-08T00:00:00.000Z'],
  ['pro_yearly', '2024-06-01T00:00:00.000Z', '2027-06-01T00:00:00.000Z'],
  ['pro_lifetime', '2024-06-01T00:00:00.000Z', null],
] as const)('on 8 January 2027, %s bought at %s expires at %s', (id, signedUpAt, expected) => {
  expect(estimateExpiry(id, new Date(signedUpAt), NOW)).toBe(expected);
});
