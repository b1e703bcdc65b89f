import type { Entitlement, ProductId } from '../../src/domain/entitlement';

export function buildEntitlement(
  productId: ProductId,
  expiresAt: string | null = null,
): Entitlement {
  return { tier: 'pro', productId, expiresAt, lastVerifiedAt: '2027-01-01T00:00:00.000Z' };
}
