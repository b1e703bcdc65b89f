import { applyOwnedProducts, applyPurchasedProduct, isSubscription } from '../domain/entitlement';
import type { Entitlement, OwnedProduct, ProductId } from '../domain/entitlement';
import type {
  Ownership,
  PurchaseStore,
  StoreRefusal,
  StoreTransaction,
} from '../services/purchase-store';
import type { CommandContext } from './context';
import { readEntitlement, updateEntitlement } from './entitlement';

export interface EntitlementState {
  /** A copy of the stored entitlement. */
  entitlement: Entitlement | null;
  /** The subscription that the store last reported, also beside a lifetime purchase. Not stored. */
  subscription: OwnedProduct | null;
}

export type PurchaseResult = 'purchased' | 'unconfirmed' | 'pending' | 'busy' | StoreRefusal;
export type RestoreResult = 'restored' | 'nothingToRestore' | StoreRefusal;

/** Keeps the stored entitlement in step with the store, and passes each change to `publish`. */
export class EntitlementSync {
  private readonly store: PurchaseStore;
  /** Incremented whenever ownership may have changed. An answer to an earlier query is stale. */
  private revision = 0;
  private runningQuery: { revision: number; result: Promise<Ownership> } | null = null;

  constructor(
    private readonly context: CommandContext,
    private readonly publish: (state: Partial<EntitlementState>) => void,
  ) {
    this.store = context.services.purchaseStore;
  }

  /** Saves the transactions that arrive outside `purchase`. Returns the unsubscribe function. */
  subscribeToStore(): () => void {
    return this.store.subscribeToTransactions((transaction) => {
      // An unsaved transaction stays unfinished, so the next refresh finds it.
      this.saveTransaction(transaction).catch(() => undefined);
    });
  }

  /** Never rejects: after a storage failure the stored entitlement holds until the next refresh. */
  async refresh(): Promise<void> {
    await this.joinQuery().catch(() => undefined);
  }

  /** Rejects when the entitlement cannot be stored. */
  async purchase(productId: ProductId): Promise<PurchaseResult> {
    const outcome = await this.store.purchase(productId);
    if (outcome.kind === 'purchased') await this.saveTransaction(outcome.transaction);
    if (outcome.kind !== 'unconfirmed') return outcome.kind;

    this.revision += 1;
    const ownership = await this.joinQuery();
    const isOwned =
      ownership.kind === 'verified' &&
      ownership.products.some((owned) =>
        [owned.productId, owned.renewalProductId].includes(productId),
      );
    return isOwned ? 'purchased' : 'unconfirmed';
  }

  /** Rejects when the entitlement cannot be stored. */
  async restorePurchases(): Promise<RestoreResult> {
    const outcome = await this.store.restorePurchases();
    if (outcome !== 'completed') return outcome;

    this.revision += 1;
    const ownership = await this.joinQuery();
    if (ownership.kind === 'unreachable') return 'unreachable';
    return ownership.products.length > 0 ? 'restored' : 'nothingToRestore';
  }

  /** Rejects when the store's page cannot be opened. */
  async manageSubscription(productId: ProductId | null): Promise<void> {
    await this.store.manageSubscription(productId);
    this.revision += 1;
    await this.refresh();
  }

  private async saveTransaction({ product, finish }: StoreTransaction): Promise<void> {
    this.revision += 1;
    const entitlement = await updateEntitlement(this.context, (cached, now) =>
      applyPurchasedProduct(cached, product, now),
    );
    this.publish({
      entitlement,
      ...(isSubscription(product.productId) && { subscription: product }),
    });
    // Pro is unlocked by now, so the user does not wait for these store calls.
    void finish().then(() => this.refresh());
  }

  /** Returns the running query's result if it is current, and otherwise starts a query. */
  private joinQuery(): Promise<Ownership> {
    if (this.runningQuery?.revision === this.revision) return this.runningQuery.result;
    const { revision } = this;
    const result = this.queryAndSave(revision).finally(() => {
      if (this.runningQuery?.revision === revision) this.runningQuery = null;
    });
    this.runningQuery = { revision, result };
    return result;
  }

  private async queryAndSave(revision: number): Promise<Ownership> {
    const stored = await readEntitlement(this.context);
    this.publish({ entitlement: stored });

    const ownership = await this.store.queryOwnership(stored);
    if (revision !== this.revision) return this.joinQuery();
    if (ownership.kind === 'unreachable') return ownership;

    const { products, finish } = ownership;
    const entitlement = await updateEntitlement(this.context, (cached, now) =>
      applyOwnedProducts(cached, products, now),
    );
    const subscription = products.find(({ productId }) => isSubscription(productId)) ?? null;
    this.publish({ entitlement, subscription });
    void finish();
    return ownership;
  }
}
