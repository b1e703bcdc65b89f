import type { Entitlement, OwnedProduct, ProductId } from '../domain/entitlement';

export interface StoreProduct {
  id: ProductId;
  /** The billed amount, formatted by the store. */
  displayPrice: string;
  /** The same amount in major units of `currency`, when the store supplies it. */
  price: number | null;
  /** ISO 4217 code. */
  currency: string;
}

/**
 * Tells the store that the purchase was delivered, so call it only after the entitlement is
 * persisted. It never rejects: the next `queryOwnership` offers an unfinished purchase again.
 */
type Finish = () => Promise<void>;

export interface StoreTransaction {
  product: OwnedProduct;
  finish: Finish;
}

export type StoreRefusal = 'cancelled' | 'unreachable' | 'refused';

export type PurchaseOutcome =
  | { kind: 'purchased'; transaction: StoreTransaction }
  /** The store reported no transaction and no failure. `queryOwnership` has the answer. */
  | { kind: 'unconfirmed' }
  /** 'pending': awaiting approval or payment. 'busy': an earlier purchase is still open. */
  | { kind: 'pending' | 'busy' | StoreRefusal };

export type Ownership =
  { kind: 'verified'; products: OwnedProduct[]; finish: Finish } | { kind: 'unreachable' };

/** The platform's billing. Only `manageSubscription` rejects; other failures are results. */
export interface PurchaseStore {
  termsUrl: string;
  /** Resolves to an empty list when the store is unreachable. */
  fetchProducts(): Promise<StoreProduct[]>;
  /** Buys the product. A subscription replaces the user's other subscription. */
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** Synchronizes with the user's store account, which may prompt. Query ownership afterwards. */
  restorePurchases(): Promise<'completed' | StoreRefusal>;
  /** Never prompts. `cached` decides whether an empty answer from the store can be trusted. */
  queryOwnership(cached: Entitlement | null): Promise<Ownership>;
  /**
   * Reports paid transactions that no `purchase` call returned, such as a renewal or an approved
   * pending payment. Returns the unsubscribe function.
   */
  subscribeToTransactions(listener: (transaction: StoreTransaction) => void): () => void;
  /** Opens the store's subscription page. `productId` selects one, where the store supports it. */
  manageSubscription(productId: ProductId | null): Promise<void>;
}
