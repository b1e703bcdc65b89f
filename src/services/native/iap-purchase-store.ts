import type { Purchase, RequestPurchaseProps } from 'react-native-iap';
import { isSubscription } from '../../domain/entitlement';
import type { Entitlement, ProductId } from '../../domain/entitlement';
import type {
  Ownership,
  PurchaseOutcome,
  PurchaseStore,
  StoreProduct,
  StoreRefusal,
  StoreTransaction,
} from '../purchase-store';
import {
  fetchStoreProducts,
  fetchSubscriptions,
  finishPurchase,
  queryOwnership,
  runQuery,
} from './iap-queries';
import type { IapContext } from './iap-queries';
import {
  classifyPurchaseError,
  classifyStoreError,
  createPlaySubscriptionRequest,
  createPurchaseRequest,
  toOwnedProduct,
} from './iap-rules';
import type { IapPlatform } from './iap-rules';

interface OpenPurchase {
  productId: ProductId;
  settle: (outcome: PurchaseOutcome) => void;
}

const TERMS_URLS: Record<IapPlatform, string> = {
  ios: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  android: 'https://play.google.com/about/play-terms/',
};

/** How long to wait for a listener event after `requestPurchase` has resolved. */
const EVENT_TIMEOUT_MS = 1000;

/** `PurchaseStore` on react-native-iap. Create one per process: its listeners are never removed. */
export class IapPurchaseStore implements PurchaseStore {
  readonly termsUrl: string;
  private readonly listeners = new Set<(transaction: StoreTransaction) => void>();
  private isPurchasing = false;
  private openPurchase: OpenPurchase | null = null;

  constructor(private readonly context: IapContext) {
    this.termsUrl = TERMS_URLS[context.platform];
    context.iap.purchaseUpdatedListener((purchase) => {
      this.handleUpdate(purchase);
    });
    context.iap.purchaseErrorListener((error) => {
      const kind = classifyPurchaseError(getErrorCode(error), context.platform);
      if (kind) this.openPurchase?.settle({ kind });
    });
  }

  async fetchProducts(): Promise<StoreProduct[]> {
    return (await runQuery(this.context, () => fetchStoreProducts(this.context))) ?? [];
  }

  async purchase(productId: ProductId): Promise<PurchaseOutcome> {
    if (this.isPurchasing) return { kind: 'busy' };
    this.isPurchasing = true;
    try {
      const request = await runQuery(this.context, () => this.createRequest(productId));
      return request ? await this.runStoreFlow(productId, request) : { kind: 'unreachable' };
    } finally {
      this.isPurchasing = false;
    }
  }

  async restorePurchases(): Promise<'completed' | StoreRefusal> {
    if (!(await this.connect())) return 'unreachable';
    try {
      // No timeout: on iOS this can wait for the Apple Account password.
      await this.context.iap.restorePurchases();
      return 'completed';
    } catch (error) {
      return classifyStoreError(getErrorCode(error));
    }
  }

  async queryOwnership(cached: Entitlement | null): Promise<Ownership> {
    const ownership = await runQuery(this.context, () => queryOwnership(this.context, cached));
    return ownership ?? { kind: 'unreachable' };
  }

  subscribeToTransactions(listener: (transaction: StoreTransaction) => void): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  async manageSubscription(productId: ProductId | null): Promise<void> {
    if (!(await this.connect())) throw new Error('initConnection failed or timed out');
    await this.context.iap.deepLinkToSubscriptions({ skuAndroid: productId });
  }

  private async connect(): Promise<boolean> {
    return (await runQuery(this.context, () => Promise.resolve(true))) ?? false;
  }

  private async createRequest(productId: ProductId): Promise<RequestPurchaseProps | null> {
    const { iap, platform } = this.context;
    if (platform === 'ios' || !isSubscription(productId)) return createPurchaseRequest(productId);
    const purchases = await iap.getAvailablePurchases();
    const subscriptions = await fetchSubscriptions(this.context);
    return createPlaySubscriptionRequest(productId, subscriptions, purchases);
  }

  /**
   * `requestPurchase` resolves alike for success, cancellation and failure, once the store's sheet
   * has closed. The outcome arrives on a listener, or not at all for a product already owned.
   */
  private runStoreFlow(
    productId: ProductId,
    request: RequestPurchaseProps,
  ): Promise<PurchaseOutcome> {
    return new Promise((resolve) => {
      const openPurchase: OpenPurchase = {
        productId,
        settle: (outcome) => {
          if (this.openPurchase === openPurchase) this.openPurchase = null;
          resolve(outcome);
        },
      };
      this.openPurchase = openPurchase;
      this.context.iap.requestPurchase(request).then(
        () => {
          setTimeout(() => {
            openPurchase.settle({ kind: 'unconfirmed' });
          }, EVENT_TIMEOUT_MS);
        },
        (error: unknown) => {
          openPurchase.settle({ kind: classifyStoreError(getErrorCode(error)) });
        },
      );
    });
  }

  private handleUpdate(purchase: Purchase): void {
    const openPurchase = this.openPurchase?.productId === purchase.productId && this.openPurchase;
    const product = toOwnedProduct(purchase, this.context.getCurrentTime());
    if (!product) {
      if (openPurchase && purchase.purchaseState === 'pending') {
        openPurchase.settle({ kind: 'pending' });
      }
      return;
    }
    const transaction = { product, finish: () => finishPurchase(this.context, purchase) };
    if (openPurchase) openPurchase.settle({ kind: 'purchased', transaction });
    else for (const listener of this.listeners) listener(transaction);
  }
}

function getErrorCode(error: unknown): string {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code : 'unknown';
}
