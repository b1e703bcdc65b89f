import type { ProductOrSubscription, Purchase } from 'react-native-iap';
import { isSubscription, PRODUCT_IDS } from '../../domain/entitlement';
import type { Entitlement, OwnedProduct, ProductId } from '../../domain/entitlement';
import type { Ownership, StoreProduct } from '../purchase-store';
import type { IapLibrary } from './iap-library';
import {
  classifyAppleHistory,
  needsAcknowledgement,
  toOwnedAppleSubscription,
  toOwnedProduct,
  toStoreProduct,
} from './iap-rules';
import type { IapPlatform } from './iap-rules';

export interface IapContext {
  iap: IapLibrary;
  platform: IapPlatform;
  getCurrentTime: () => Date;
}

const QUERY_TIMEOUT_MS = 15_000;
const SUBSCRIPTION_IDS = PRODUCT_IDS.filter(isSubscription);
const ONE_TIME_IDS = PRODUCT_IDS.filter((productId) => !isSubscription(productId));

/**
 * Connects, then runs `query`. Resolves to null when the store is unreachable: the connection is
 * refused, a call throws, or the timeout elapses. The native call cannot be aborted.
 */
export function runQuery<Value>(
  { iap }: IapContext,
  query: () => Promise<Value>,
): Promise<Value | null> {
  // Play disconnects at any time, so every operation connects again.
  async function connectAndQuery(): Promise<Value | null> {
    return (await iap.initConnection()) ? query() : null;
  }

  return new Promise((resolve) => {
    const timer = setTimeout(settleQuery, QUERY_TIMEOUT_MS, null);
    connectAndQuery().then(settleQuery, () => {
      settleQuery(null);
    });

    function settleQuery(result: Value | null): void {
      clearTimeout(timer);
      resolve(result);
    }
  });
}

export async function fetchSubscriptions({ iap }: IapContext): Promise<ProductOrSubscription[]> {
  return (await iap.fetchProducts({ skus: SUBSCRIPTION_IDS, type: 'subs' })) ?? [];
}

export async function fetchStoreProducts(context: IapContext): Promise<StoreProduct[]> {
  // Two calls, because `type: 'all'` returns an empty list on Android.
  const subscriptions = await fetchSubscriptions(context);
  const oneTimeProducts = await context.iap.fetchProducts({ skus: ONE_TIME_IDS, type: 'in-app' });
  return [...subscriptions, ...(oneTimeProducts ?? [])].flatMap(
    (product) => toStoreProduct(product) ?? [],
  );
}

export async function queryOwnership(
  context: IapContext,
  cached: Entitlement | null,
): Promise<Ownership> {
  const purchases = await context.iap.getAvailablePurchases();
  const products = await listOwnedProducts(context, purchases);
  const cachedProductId = cached?.tier === 'pro' ? cached.productId : null;
  const wouldRevokePro = products.length === 0 && cachedProductId !== null;
  if (wouldRevokePro && !(await confirmLapse(context, cachedProductId))) {
    return { kind: 'unreachable' };
  }
  return { kind: 'verified', products, finish: () => finishOutstanding(context, purchases) };
}

export async function finishPurchase(context: IapContext, purchase: Purchase): Promise<void> {
  // Consuming would destroy the lifetime purchase.
  await runQuery(context, () => context.iap.finishTransaction({ purchase, isConsumable: false }));
}

async function listOwnedProducts(
  { iap, platform, getCurrentTime }: IapContext,
  purchases: readonly Purchase[],
): Promise<OwnedProduct[]> {
  const now = getCurrentTime();
  const listed = purchases.flatMap((purchase) => toOwnedProduct(purchase, now) ?? []);
  if (platform === 'android') return listed;

  // `getAvailablePurchases` omits a subscription that is in Apple's billing grace period.
  const oneTimeProducts = listed.filter(({ productId }) => !isSubscription(productId));
  const subscriptions = await iap
    .getActiveSubscriptions(SUBSCRIPTION_IDS)
    .catch((error: unknown) => {
      // A lifetime purchase decides the entitlement without them.
      if (oneTimeProducts.length > 0) return [];
      throw error;
    });
  return [
    ...oneTimeProducts,
    ...subscriptions.flatMap((subscription) => toOwnedAppleSubscription(subscription, now) ?? []),
  ];
}

/** Neither store tells "nothing owned" from "offline", so this looks for further evidence. */
async function confirmLapse(context: IapContext, cachedProductId: ProductId): Promise<boolean> {
  if (context.platform === 'ios') {
    const history = classifyAppleHistory(
      cachedProductId,
      await context.iap.getAllTransactionsIOS(),
    );
    if (history !== 'expired') return history === 'revoked';
  }
  return (await fetchStoreProducts(context)).length > 0;
}

/**
 * iOS stores transactions found at launch without emitting them. On Android `finishTransaction`
 * resolves even when the acknowledgement failed. So every refresh finishes what is left.
 */
async function finishOutstanding(
  context: IapContext,
  listedPurchases: readonly Purchase[],
): Promise<void> {
  const outstanding =
    context.platform === 'ios'
      ? await runQuery(context, () => context.iap.getPendingTransactionsIOS())
      : listedPurchases.filter(needsAcknowledgement);
  for (const purchase of outstanding ?? []) await finishPurchase(context, purchase);
}
