// Pure decisions about react-native-iap's answers. docs/purchases.md explains them.
import type {
  ActiveSubscription,
  ProductOrSubscription,
  Purchase,
  PurchaseIOS,
  RenewalInfoIOS,
  RequestPurchaseProps,
} from 'react-native-iap';
import { estimateExpiry, isProductId, isSubscription } from '../../domain/entitlement';
import type { OwnedProduct, ProductId } from '../../domain/entitlement';
import type { StoreProduct, StoreRefusal } from '../purchase-store';

export type IapPlatform = 'ios' | 'android';

type FailedPurchaseKind = StoreRefusal | 'pending' | 'unconfirmed';

const UNREACHABLE_ERROR_CODES = new Set([
  'network-error',
  'service-error',
  'service-disconnected',
  'service-timeout',
  'billing-unavailable',
  'iap-not-available',
  'init-connection',
  'not-prepared',
  'query-product',
]);

export function classifyStoreError(code: string): StoreRefusal {
  if (code === 'user-cancelled') return 'cancelled';
  return UNREACHABLE_ERROR_CODES.has(code) ? 'unreachable' : 'refused';
}

/** Returns null for an error event that does not belong to the open purchase. */
export function classifyPurchaseError(
  code: string,
  platform: IapPlatform,
): FailedPurchaseKind | null {
  // On iOS a failed product fetch also reaches the purchase error listener.
  if (code === 'query-product' && platform === 'ios') return null;
  if (code === 'deferred-payment') return 'pending';
  if (code === 'already-owned') return 'unconfirmed';
  return classifyStoreError(code);
}

/** Returns null for another product, and for the placeholder that Android gives an unknown one. */
export function toStoreProduct(product: ProductOrSubscription): StoreProduct | null {
  const { id, displayPrice, price, currency } = product;
  const status = product.platform === 'android' ? product.productStatusAndroid : null;
  if (!isProductId(id) || displayPrice === '' || (status ?? 'ok') !== 'ok') return null;
  return { id, displayPrice, price: price ?? null, currency };
}

/** Returns null unless `purchase` is a paid, unexpired Pro product. */
export function toOwnedProduct(purchase: Purchase, now: Date): OwnedProduct | null {
  const { productId } = purchase;
  if (!isProductId(productId) || purchase.purchaseState !== 'purchased') return null;
  if ('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid) return null;
  if (!isSubscription(productId)) return { productId, expiresAt: null, renewalProductId: null };
  if (purchase.store === 'apple') return toOwnedAppleSubscription(purchase, now);
  return {
    productId,
    // Play gives the client no expiry, and `transactionDate` stays at the sign-up time.
    expiresAt: estimateExpiry(productId, new Date(purchase.transactionDate), now),
    renewalProductId: purchase.isAutoRenewing ? productId : null,
  };
}

/** Ignores `isActive`, which is false during Apple's billing grace period. */
export function toOwnedAppleSubscription(
  subscription: Pick<ActiveSubscription, 'productId' | 'expirationDateIOS' | 'renewalInfoIOS'>,
  now: Date,
): OwnedProduct | null {
  const { productId, expirationDateIOS, renewalInfoIOS } = subscription;
  const expiryMs = Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
  if (!isProductId(productId) || expiryMs <= now.getTime()) return null;
  return {
    productId,
    expiresAt: new Date(expiryMs).toISOString(),
    renewalProductId: getAppleRenewalProductId(productId, renewalInfoIOS),
  };
}

function getAppleRenewalProductId(
  productId: ProductId,
  renewalInfo: RenewalInfoIOS | null | undefined,
): ProductId | null {
  if (renewalInfo?.willAutoRenew === false) return null;
  const preference = renewalInfo?.autoRenewPreference;
  return isProductId(preference) ? preference : productId;
}

/**
 * Explains why StoreKit no longer lists `cachedProductId`. 'inconclusive': the device may only be
 * out of date, because offline StoreKit serves its local copy without an error.
 */
export function classifyAppleHistory(
  cachedProductId: ProductId,
  transactions: readonly PurchaseIOS[],
): 'revoked' | 'expired' | 'inconclusive' {
  const [newest] = transactions
    .filter(({ productId }) => productId === cachedProductId)
    .sort((first, second) => second.transactionDate - first.transactionDate);
  if (newest?.revocationDateIOS) return 'revoked';
  const renewalInfo = newest?.renewalInfoIOS;
  if (!isSubscription(cachedProductId) || !renewalInfo) return 'inconclusive';
  return renewalInfo.willAutoRenew && !renewalInfo.isInBillingRetry ? 'inconclusive' : 'expired';
}

/** Play refunds a purchase that stays unacknowledged for 3 days. */
export function needsAcknowledgement(purchase: Purchase): boolean {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return purchase.purchaseState === 'purchased' && !isAcknowledged;
}

/** Serves every purchase except a Play subscription. */
export function createPurchaseRequest(sku: ProductId): RequestPurchaseProps {
  return isSubscription(sku)
    ? { type: 'subs', request: { apple: { sku } } }
    : { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
}

/** Returns null when `products` has no base plan for `sku`. */
export function createPlaySubscriptionRequest(
  sku: ProductId,
  products: readonly ProductOrSubscription[],
  purchases: readonly Purchase[],
): RequestPurchaseProps | null {
  // Without a token the library takes the first offer, which may be a trial.
  const offerToken = products
    .find(({ id }) => id === sku)
    ?.subscriptionOffers?.find((offer) => offer.id === offer.basePlanIdAndroid)?.offerTokenAndroid;
  if (!offerToken) return null;

  const replaced = purchases.find(
    ({ productId, purchaseState }) =>
      purchaseState === 'purchased' &&
      productId !== sku &&
      isProductId(productId) &&
      isSubscription(productId),
  );
  // Without the replaced purchase's token, the user would hold and pay for both subscriptions.
  const replacement = replaced && {
    purchaseToken: replaced.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: replaced.productId,
      replacementMode: 'with-time-proration' as const,
    },
  };
  const google = { skus: [sku], subscriptionOffers: [{ sku, offerToken }], ...replacement };
  return { type: 'subs', request: { google } };
}
