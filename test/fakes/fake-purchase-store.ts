import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { estimateExpiry, isSubscription } from '../../src/domain/entitlement';
import type { Entitlement, OwnedProduct, ProductId } from '../../src/domain/entitlement';
import type {
  Ownership,
  PurchaseOutcome,
  PurchaseStore,
  StoreProduct,
  StoreRefusal,
  StoreTransaction,
} from '../../src/services/purchase-store';

/** A store account whose answers a test sets. By default it owns nothing and purchases succeed. */
export class FakePurchaseStore implements PurchaseStore {
  readonly termsUrl = 'https://store.example/terms';
  products: StoreProduct[] = [
    { id: 'pro_monthly', displayPrice: '$4.99', price: 4.99, currency: 'USD' },
    { id: 'pro_yearly', displayPrice: '$29.99', price: 29.99, currency: 'USD' },
    { id: 'pro_lifetime', displayPrice: '$69.99', price: 69.99, currency: 'USD' },
  ];
  ownedProducts: OwnedProduct[] = [];
  isReachable = true;
  purchaseOutcome: PurchaseOutcome['kind'] = 'purchased';
  restoreOutcome: 'completed' | StoreRefusal = 'completed';
  /** Stands for what the user does on the store's subscription page. */
  onManageSubscription: (productId: ProductId | null) => void = () => undefined;
  readonly unfinishedProductIds = new Set<ProductId>();
  queryCount = 0;
  private readonly listeners = new Set<(transaction: StoreTransaction) => void>();
  private responseGate = Promise.resolve();

  constructor(private readonly getCurrentTime: () => Date) {}

  /** Delays every answer until the returned function is called. */
  pauseResponses() {
    let resumeResponses = () => {};
    this.responseGate = new Promise((resolve) => (resumeResponses = resolve));
    return resumeResponses;
  }

  /** Answers new calls at once. Calls that are already paused stay paused. */
  stopPausing() {
    this.responseGate = Promise.resolve();
  }

  /** Adds a paid product to the account without telling the app, as another device would. */
  addOwnedProduct(productId: ProductId) {
    const now = this.getCurrentTime();
    const product = {
      productId,
      expiresAt: estimateExpiry(productId, now, now),
      renewalProductId: isSubscription(productId) ? productId : null,
    };
    const otherProducts = this.ownedProducts.filter(
      (owned) => isSubscription(owned.productId) !== isSubscription(productId),
    );
    this.ownedProducts = [...otherProducts, product];
    this.unfinishedProductIds.add(productId);
    return product;
  }

  /** Completes a payment outside `purchase`, as a renewal or an approval does. */
  emitTransaction(productId: ProductId) {
    const transaction = this.createTransaction(productId);
    for (const listener of this.listeners) listener(transaction);
  }

  async fetchProducts() {
    await this.waitForResponse();
    return this.isReachable ? this.products : [];
  }

  async purchase(productId: ProductId): Promise<PurchaseOutcome> {
    await this.waitForResponse();
    const kind = this.isReachable ? this.purchaseOutcome : 'unreachable';
    return kind === 'purchased'
      ? { kind, transaction: this.createTransaction(productId) }
      : { kind };
  }

  async restorePurchases() {
    await this.waitForResponse();
    return this.isReachable ? this.restoreOutcome : 'unreachable';
  }

  async queryOwnership(cached: Entitlement | null): Promise<Ownership> {
    this.queryCount += 1;
    const products = this.ownedProducts;
    await this.waitForResponse();
    // As on iOS, an empty list does not revoke a lifetime purchase, so a seeded one stays Pro.
    const isInconclusive = products.length === 0 && cached?.productId === 'pro_lifetime';
    if (!this.isReachable || isInconclusive) return { kind: 'unreachable' };
    return { kind: 'verified', products, finish: async () => this.unfinishedProductIds.clear() };
  }

  subscribeToTransactions(listener: (transaction: StoreTransaction) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async manageSubscription(productId: ProductId | null) {
    this.onManageSubscription(productId);
  }

  /** A native module answers in a later task, never in a microtask. */
  private async waitForResponse() {
    await this.responseGate;
    await yieldToEventLoop();
  }

  private createTransaction(productId: ProductId): StoreTransaction {
    return {
      product: this.addOwnedProduct(productId),
      finish: async () => void this.unfinishedProductIds.delete(productId),
    };
  }
}
