import type {
  ActiveSubscription,
  ErrorCode,
  ProductOrSubscription,
  Purchase,
  PurchaseAndroid,
  PurchaseError,
  PurchaseIOS,
  RequestPurchaseProps,
} from 'react-native-iap';
import type { IapLibrary } from '../../src/services/native/iap-library';
import { IapPurchaseStore } from '../../src/services/native/iap-purchase-store';
import type { IapPlatform } from '../../src/services/native/iap-rules';

const NOW = new Date('2027-01-08T00:00:00.000Z');
export const NEXT_MONTH = new Date('2027-02-08T00:00:00.000Z');
export const YESTERDAY = new Date('2027-01-07T00:00:00.000Z');

const PURCHASE_FIELDS = {
  isAutoRenewing: true,
  purchaseState: 'purchased',
  quantity: 1,
  transactionDate: NOW.getTime(),
} as const;

export function buildApplePurchase(productId: string, overrides: Partial<PurchaseIOS> = {}) {
  const id = `${productId}-transaction`;
  const identity = { id, transactionId: id, productId, store: 'apple' } as const;
  return { ...PURCHASE_FIELDS, ...identity, ...overrides } satisfies PurchaseIOS;
}

export function buildPlayPurchase(productId: string, overrides: Partial<PurchaseAndroid> = {}) {
  const purchaseToken = `${productId}-token`;
  const identity = { id: purchaseToken, purchaseToken, productId, store: 'google' } as const;
  return { ...PURCHASE_FIELDS, ...identity, ...overrides } satisfies PurchaseAndroid;
}

export function buildAppleSubscription(overrides: Partial<ActiveSubscription> = {}) {
  const purchase = buildApplePurchase('pro_monthly', { expirationDateIOS: NEXT_MONTH.getTime() });
  return { ...purchase, isActive: true, ...overrides } satisfies ActiveSubscription;
}

/** A Play product. A subscription lists a trial offer ahead of its base plan. */
export function buildProduct(id: string): ProductOrSubscription {
  const offer = { basePlanIdAndroid: 'base', displayPrice: '$1.00', price: 1 };
  return {
    id,
    platform: 'android',
    type: id === 'pro_lifetime' ? 'in-app' : 'subs',
    title: id,
    nameAndroid: id,
    description: '',
    displayPrice: '$1.00',
    price: 1,
    currency: 'USD',
    productStatusAndroid: 'ok',
    subscriptionOffers: [
      { ...offer, id: 'trial', type: 'introductory', offerTokenAndroid: `${id}-trial` },
      { ...offer, id: 'base', type: 'introductory', offerTokenAndroid: `${id}-base` },
    ],
  };
}

export function createStoreError(code: string) {
  return Object.assign(new Error(code), { code });
}

/** The library's calls, answered from fields that a test sets. Replace a call to make it fail. */
class ScriptedIap implements IapLibrary {
  products = ['pro_monthly', 'pro_yearly', 'pro_lifetime'].map(buildProduct);
  availablePurchases: Purchase[] = [];
  activeSubscriptions: ActiveSubscription[] = [];
  allTransactions: PurchaseIOS[] = [];
  pendingTransactions: PurchaseIOS[] = [];
  /** Runs while the store's sheet is open. */
  runStoreSheet: () => void | Promise<void> = () => undefined;
  readonly requests: RequestPurchaseProps[] = [];
  readonly finished: { productId: string; isConsumable?: boolean | null }[] = [];
  emitUpdate: (purchase: Purchase) => void = () => undefined;
  private errorListener: (error: PurchaseError) => void = () => undefined;

  initConnection = async () => true;
  restorePurchases = async () => {};
  deepLinkToSubscriptions: IapLibrary['deepLinkToSubscriptions'] = async () => {};
  getAvailablePurchases = async () => this.availablePurchases;
  getActiveSubscriptions = async () => this.activeSubscriptions;
  getAllTransactionsIOS = async () => this.allTransactions;
  getPendingTransactionsIOS = async () => this.pendingTransactions;

  fetchProducts: IapLibrary['fetchProducts'] = async ({ skus, type }) =>
    this.products.filter((product) => skus.includes(product.id) && product.type === type);

  requestPurchase: IapLibrary['requestPurchase'] = async (request) => {
    this.requests.push(request);
    await this.runStoreSheet();
    return [];
  };

  finishTransaction: IapLibrary['finishTransaction'] = async ({ purchase, isConsumable }) => {
    this.finished.push({ productId: purchase.productId, isConsumable });
  };

  purchaseUpdatedListener(listener: (purchase: Purchase) => void) {
    this.emitUpdate = listener;
    return { remove: () => undefined };
  }

  purchaseErrorListener(listener: (error: PurchaseError) => void) {
    this.errorListener = listener;
    return { remove: () => undefined };
  }

  emitError(code: `${ErrorCode}`) {
    this.errorListener({ code: code as ErrorCode, message: code });
  }
}

export function createScriptedStore(platform: IapPlatform) {
  const iap = new ScriptedIap();
  return { iap, store: new IapPurchaseStore({ iap, platform, getCurrentTime: () => NOW }) };
}
