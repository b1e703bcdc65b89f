import type { StoreTransaction } from '../../src/services/purchase-store';
import {
  buildApplePurchase,
  buildPlayPurchase,
  buildProduct,
  createScriptedStore,
  createStoreError,
  NEXT_MONTH,
} from '../fakes/scripted-iap';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function createObservedStore(platform: 'ios' | 'android') {
  const { iap, store } = createScriptedStore(platform);
  const transactions: StoreTransaction[] = [];
  store.subscribeToTransactions((transaction) => transactions.push(transaction));
  return { iap, store, transactions };
}

describe('products', () => {
  test('lists both subscriptions and the lifetime purchase', async () => {
    const { store } = createScriptedStore('android');
    const products = await store.fetchProducts();
    expect(products.map(({ id }) => id)).toEqual(['pro_monthly', 'pro_yearly', 'pro_lifetime']);
  });

  test.each([{ productStatusAndroid: 'not-found' }, { displayPrice: '' }] as const)(
    'drops a placeholder with %j',
    async (fields) => {
      const { iap, store } = createScriptedStore('android');
      iap.products = [{ ...buildProduct('pro_monthly'), ...fields }];
      expect(await store.fetchProducts()).toEqual([]);
    },
  );

  test('gives an empty list when the fetch fails', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.fetchProducts = () => Promise.reject(createStoreError('query-product'));
    expect(await store.fetchProducts()).toEqual([]);
  });
});

describe('purchase outcome', () => {
  test('a purchased update gives the product and its expiry', async () => {
    const { iap, store } = createScriptedStore('ios');
    const expirationDateIOS = NEXT_MONTH.getTime();
    iap.runStoreSheet = () =>
      iap.emitUpdate(buildApplePurchase('pro_monthly', { expirationDateIOS }));
    expect(await store.purchase('pro_monthly')).toMatchObject({
      kind: 'purchased',
      transaction: { product: { productId: 'pro_monthly', expiresAt: NEXT_MONTH.toISOString() } },
    });
  });

  test('a purchase stays unfinished until the caller finishes it', async () => {
    const { iap, store } = createScriptedStore('android');
    iap.runStoreSheet = () => iap.emitUpdate(buildPlayPurchase('pro_lifetime'));
    await store.purchase('pro_lifetime');
    expect(iap.finished).toEqual([]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'unconfirmed'],
    ['network-error', 'unreachable'],
    ['service-error', 'unreachable'],
    ['service-disconnected', 'unreachable'],
    ['service-timeout', 'unreachable'],
    ['billing-unavailable', 'unreachable'],
    ['iap-not-available', 'unreachable'],
    ['init-connection', 'unreachable'],
    ['not-prepared', 'unreachable'],
    ['query-product', 'unreachable'],
    ['purchase-error', 'refused'],
  ] as const)('the error event %s gives %s', async (code, kind) => {
    const { iap, store } = createScriptedStore('android');
    iap.runStoreSheet = () => iap.emitError(code);
    expect(await store.purchase('pro_lifetime')).toEqual({ kind });
  });

  test('a pending update on Android gives pending, without a transaction', async () => {
    const { iap, store } = createScriptedStore('android');
    iap.runStoreSheet = () =>
      iap.emitUpdate(buildPlayPurchase('pro_lifetime', { purchaseState: 'pending' }));
    expect(await store.purchase('pro_lifetime')).toEqual({ kind: 'pending' });
  });

  test('a product fetch error on iOS does not end the open purchase', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.runStoreSheet = () => {
      iap.emitError('query-product');
      iap.emitUpdate(buildApplePurchase('pro_lifetime'));
    };
    expect(await store.purchase('pro_lifetime')).toMatchObject({ kind: 'purchased' });
  });

  test('an error event from before the purchase is ignored', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.emitError('network-error');
    iap.runStoreSheet = () => iap.emitUpdate(buildApplePurchase('pro_lifetime'));
    expect(await store.purchase('pro_lifetime')).toMatchObject({ kind: 'purchased' });
  });

  test.each([
    [999, 'purchased'],
    [1001, 'unconfirmed'],
  ])('an update %d ms after the sheet closed gives %s', async (delayMs, kind) => {
    const { iap, store } = createScriptedStore('ios');
    const outcome = store.purchase('pro_lifetime');
    await jest.advanceTimersByTimeAsync(delayMs);
    iap.emitUpdate(buildApplePurchase('pro_lifetime'));
    expect(await outcome).toMatchObject({ kind });
  });

  test('the store sheet has no timeout', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.runStoreSheet = () => new Promise(() => undefined);
    const outcome = store.purchase('pro_lifetime');
    await jest.advanceTimersByTimeAsync(600_000);
    iap.emitUpdate(buildApplePurchase('pro_lifetime'));
    expect(await outcome).toMatchObject({ kind: 'purchased' });
  });

  test('a rejected request gives refused', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.runStoreSheet = () => Promise.reject(createStoreError('developer-error'));
    expect(await store.purchase('pro_lifetime')).toEqual({ kind: 'refused' });
  });

  test('a refused connection gives unreachable', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.initConnection = async () => false;
    expect(await store.purchase('pro_lifetime')).toEqual({ kind: 'unreachable' });
  });

  test('a second purchase is refused while one is open', async () => {
    const { store } = createScriptedStore('ios');
    void store.purchase('pro_lifetime');
    expect(await store.purchase('pro_monthly')).toEqual({ kind: 'busy' });
  });

  test('the event timeout of a cancelled purchase does not affect the retry', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.runStoreSheet = () => iap.emitError('user-cancelled');
    await store.purchase('pro_lifetime');
    iap.runStoreSheet = () => new Promise(() => undefined);
    const outcome = store.purchase('pro_lifetime');
    await jest.advanceTimersByTimeAsync(5000);
    iap.emitUpdate(buildApplePurchase('pro_lifetime'));
    expect(await outcome).toMatchObject({ kind: 'purchased' });
  });
});

describe('transaction listener', () => {
  test('receives a payment that completes after it was pending', async () => {
    const { iap, store, transactions } = createObservedStore('ios');
    iap.runStoreSheet = () => iap.emitError('deferred-payment');
    await store.purchase('pro_lifetime');
    iap.emitUpdate(buildApplePurchase('pro_lifetime'));
    expect(transactions).toMatchObject([{ product: { productId: 'pro_lifetime' } }]);
  });

  test('receives an update for another product than the one being bought', async () => {
    const { iap, store, transactions } = createObservedStore('android');
    iap.runStoreSheet = () => {
      iap.emitUpdate(buildPlayPurchase('pro_monthly'));
      iap.emitError('user-cancelled');
    };
    await store.purchase('pro_lifetime');
    expect(transactions).toMatchObject([{ product: { productId: 'pro_monthly' } }]);
  });

  test('does not receive an unpaid purchase', () => {
    const { iap, transactions } = createObservedStore('android');
    iap.emitUpdate(buildPlayPurchase('pro_lifetime', { purchaseState: 'pending' }));
    expect(transactions).toEqual([]);
  });

  test('finishes a lifetime purchase without consuming it', async () => {
    const { iap, transactions } = createObservedStore('android');
    iap.emitUpdate(buildPlayPurchase('pro_lifetime'));
    await transactions[0]?.finish();
    expect(iap.finished).toEqual([{ productId: 'pro_lifetime', isConsumable: false }]);
  });
});

describe('Play subscription request', () => {
  function createCancellingStore() {
    const { iap, store } = createScriptedStore('android');
    iap.runStoreSheet = () => iap.emitError('user-cancelled');
    return { iap, store };
  }

  test('selects the base plan, not the first offer', async () => {
    const { iap, store } = createCancellingStore();
    await store.purchase('pro_yearly');
    const subscriptionOffers = [{ sku: 'pro_yearly', offerToken: 'pro_yearly-base' }];
    expect(iap.requests).toEqual([
      { type: 'subs', request: { google: { skus: ['pro_yearly'], subscriptionOffers } } },
    ]);
  });

  test('replaces the current subscription', async () => {
    const { iap, store } = createCancellingStore();
    iap.availablePurchases = [buildPlayPurchase('pro_monthly')];
    await store.purchase('pro_yearly');
    expect(iap.requests[0]?.request.google).toMatchObject({
      purchaseToken: 'pro_monthly-token',
      subscriptionProductReplacementParams: {
        oldProductId: 'pro_monthly',
        replacementMode: 'with-time-proration',
      },
    });
  });

  test('is not made when the current subscription cannot be determined', async () => {
    const { iap, store } = createCancellingStore();
    iap.getAvailablePurchases = () => Promise.reject(new Error('SERVICE_UNAVAILABLE'));
    await store.purchase('pro_yearly');
    expect(iap.requests).toEqual([]);
  });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['network-error', 'unreachable'],
  ['sync-error', 'refused'],
])('a restore that rejects with %s gives %s', async (code, expected) => {
  const { iap, store } = createScriptedStore('ios');
  iap.restorePurchases = () => Promise.reject(createStoreError(code));
  expect(await store.restorePurchases()).toBe(expected);
});

test('managing a subscription rejects when the store is not connected', async () => {
  const { iap, store } = createScriptedStore('ios');
  iap.initConnection = async () => false;
  await expect(store.manageSubscription('pro_yearly')).rejects.toThrow('initConnection');
});
