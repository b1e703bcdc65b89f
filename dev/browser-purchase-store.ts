import { estimateExpiry, isProductId, isSubscription } from '../src/domain/entitlement';
import type { OwnedProduct, ProductId } from '../src/domain/entitlement';
import type { PurchaseStore, StoreProduct } from '../src/services/purchase-store';

const PRODUCTS: StoreProduct[] = [
  { id: 'pro_monthly', displayPrice: '$4.99', price: 4.99, currency: 'USD' },
  { id: 'pro_yearly', displayPrice: '$29.99', price: 29.99, currency: 'USD' },
  { id: 'pro_lifetime', displayPrice: '$69.99', price: 69.99, currency: 'USD' },
];

/** The account holds at most one product under each of these `localStorage` keys. */
const SUBSCRIPTION_KEY = 'store.subscription';
const LIFETIME_KEY = 'store.lifetime';

const FAILED_OUTCOMES = new Map<string | null, 'cancelled' | 'refused' | 'pending' | 'unreachable'>(
  [
    ['cancel', 'cancelled'],
    ['fail', 'refused'],
    ['pending', 'pending'],
    ['offline', 'unreachable'],
  ],
);

/** `?store=cancel|fail|slow|offline|pending` scripts the store. Otherwise purchases succeed. */
export function createBrowserPurchaseStore(): PurchaseStore {
  const script = new URLSearchParams(location.search).get('store');
  const isOffline = script === 'offline';
  const latencyMs = script === 'slow' ? 8000 : 300;

  function simulateLatency(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, latencyMs));
  }

  return {
    termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    async fetchProducts() {
      await simulateLatency();
      return isOffline ? [] : PRODUCTS;
    },
    async purchase(productId) {
      await simulateLatency();
      const kind = FAILED_OUTCOMES.get(script);
      if (kind) return { kind };
      localStorage.setItem(isSubscription(productId) ? SUBSCRIPTION_KEY : LIFETIME_KEY, productId);
      return { kind: 'purchased', transaction: { product: createOwnedProduct(productId), finish } };
    },
    async restorePurchases() {
      await simulateLatency();
      return isOffline ? 'unreachable' : 'completed';
    },
    async queryOwnership(cached) {
      await simulateLatency();
      if (isOffline) return { kind: 'unreachable' };
      // A lifetime entitlement that was seeded into the database counts as bought.
      if (cached?.productId === 'pro_lifetime')
        localStorage.setItem(LIFETIME_KEY, cached.productId);
      const products = [SUBSCRIPTION_KEY, LIFETIME_KEY]
        .map((key) => localStorage.getItem(key))
        .filter(isProductId)
        .map(createOwnedProduct);
      return { kind: 'verified', products, finish };
    },
    subscribeToTransactions: () => () => undefined,
    manageSubscription() {
      if (confirm('Stand-in store: end the subscription now?')) {
        localStorage.removeItem(SUBSCRIPTION_KEY);
      }
      return Promise.resolve();
    },
  };
}

function createOwnedProduct(productId: ProductId): OwnedProduct {
  const now = new Date();
  const renewalProductId = isSubscription(productId) ? productId : null;
  return { productId, expiresAt: estimateExpiry(productId, now, now), renewalProductId };
}

function finish(): Promise<void> {
  return Promise.resolve();
}
