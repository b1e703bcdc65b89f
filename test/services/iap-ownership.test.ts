import type { RenewalInfoIOS } from 'react-native-iap';
import {
  buildApplePurchase,
  buildAppleSubscription,
  buildPlayPurchase,
  createScriptedStore,
  createStoreError,
  NEXT_MONTH,
  YESTERDAY,
} from '../fakes/scripted-iap';
import { buildEntitlement } from '../support/entitlements';

const CACHED_MONTHLY = buildEntitlement('pro_monthly', YESTERDAY.toISOString());
const CACHED_LIFETIME = buildEntitlement('pro_lifetime');
const UNREACHABLE = { kind: 'unreachable' };
const NOTHING_OWNED = { kind: 'verified', products: [] };

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

// The numbers are the rows of the ownership table in docs/purchases.md.

describe('1: a listed, unexpired product is owned', () => {
  test.each([
    ['ios', buildApplePurchase('pro_lifetime')],
    ['android', buildPlayPurchase('pro_lifetime')],
  ] as const)('a lifetime purchase on %s has no expiry', async (platform, purchase) => {
    const { iap, store } = createScriptedStore(platform);
    iap.availablePurchases = [purchase];
    expect(await store.queryOwnership(null)).toMatchObject({
      products: [{ productId: 'pro_lifetime', expiresAt: null }],
    });
  });

  test('an iOS lifetime purchase is owned even when the subscription query fails', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.availablePurchases = [buildApplePurchase('pro_lifetime')];
    iap.getActiveSubscriptions = () => Promise.reject(createStoreError('service-error'));
    expect(await store.queryOwnership(null)).toMatchObject({
      products: [{ productId: 'pro_lifetime' }],
    });
  });

  test('an iOS subscription lasts until its expiration date', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.activeSubscriptions = [buildAppleSubscription()];
    expect(await store.queryOwnership(null)).toMatchObject({
      products: [{ productId: 'pro_monthly', expiresAt: NEXT_MONTH.toISOString() }],
    });
  });

  test('an inactive iOS subscription lasts through the billing grace period', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.activeSubscriptions = [
      buildAppleSubscription({
        isActive: false,
        expirationDateIOS: YESTERDAY.getTime(),
        renewalInfoIOS: { willAutoRenew: true, gracePeriodExpirationDate: NEXT_MONTH.getTime() },
      }),
    ];
    expect(await store.queryOwnership(null)).toMatchObject({
      products: [{ expiresAt: NEXT_MONTH.toISOString() }],
    });
  });

  test('an expired iOS subscription is not owned', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.activeSubscriptions = [buildAppleSubscription({ expirationDateIOS: YESTERDAY.getTime() })];
    expect(await store.queryOwnership(null)).toMatchObject(NOTHING_OWNED);
  });

  test.each([
    [null, 'pro_monthly'],
    [{ willAutoRenew: false }, null],
    [{ willAutoRenew: true, autoRenewPreference: 'pro_yearly' }, 'pro_yearly'],
  ])('iOS renewal info %j renews as %s', async (renewalInfoIOS, renewalProductId) => {
    const { iap, store } = createScriptedStore('ios');
    iap.activeSubscriptions = [buildAppleSubscription({ renewalInfoIOS })];
    expect(await store.queryOwnership(null)).toMatchObject({ products: [{ renewalProductId }] });
  });

  test('a Play subscription lasts until the next period end after its sign-up', async () => {
    const { iap, store } = createScriptedStore('android');
    const transactionDate = Date.parse('2026-03-20T00:00:00.000Z');
    iap.availablePurchases = [buildPlayPurchase('pro_monthly', { transactionDate })];
    expect(await store.queryOwnership(null)).toMatchObject({
      products: [{ expiresAt: '2027-01-20T00:00:00.000Z' }],
    });
  });

  test.each([
    { purchaseState: 'pending' },
    { isSuspendedAndroid: true },
    { productId: 'another_product' },
  ] as const)('a Play purchase with %j is not owned', async (fields) => {
    const { iap, store } = createScriptedStore('android');
    iap.availablePurchases = [buildPlayPurchase('pro_monthly', fields)];
    expect(await store.queryOwnership(null)).toMatchObject(NOTHING_OWNED);
  });
});

describe('2: a failed query is unreachable', () => {
  test.each(['initConnection', 'getAvailablePurchases', 'getActiveSubscriptions'] as const)(
    'when %s throws',
    async (call) => {
      const { iap, store } = createScriptedStore('ios');
      iap[call] = (): Promise<never> => Promise.reject(new Error('StoreKit failure'));
      expect(await store.queryOwnership(null)).toEqual(UNREACHABLE);
    },
  );

  test('when the connection is refused', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.initConnection = async () => false;
    expect(await store.queryOwnership(null)).toEqual(UNREACHABLE);
  });

  test('when the store gives no answer for 15 s', async () => {
    const { iap, store } = createScriptedStore('android');
    iap.getAvailablePurchases = () => new Promise(() => undefined);
    const ownership = store.queryOwnership(null);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await ownership).toEqual(UNREACHABLE);
  });
});

test('3: an empty list needs no further evidence for a free user', async () => {
  const { iap, store } = createScriptedStore('android');
  iap.products = [];
  expect(await store.queryOwnership(null)).toMatchObject(NOTHING_OWNED);
});

describe('4: a revoked iOS transaction', () => {
  const revocationDateIOS = YESTERDAY.getTime();

  test('ends Pro even when products cannot be fetched', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.products = [];
    iap.allTransactions = [buildApplePurchase('pro_lifetime', { revocationDateIOS })];
    expect(await store.queryOwnership(CACHED_LIFETIME)).toMatchObject(NOTHING_OWNED);
  });

  test('does not count when a newer transaction follows it', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.allTransactions = [
      buildApplePurchase('pro_lifetime', { revocationDateIOS, transactionDate: 1 }),
      buildApplePurchase('pro_lifetime'),
    ];
    expect(await store.queryOwnership(CACHED_LIFETIME)).toEqual(UNREACHABLE);
  });
});

function queryWithAppleHistory(renewalInfoIOS: RenewalInfoIOS | null) {
  const { iap, store } = createScriptedStore('ios');
  iap.allTransactions = [buildApplePurchase('pro_monthly', { renewalInfoIOS })];
  return store.queryOwnership(CACHED_MONTHLY);
}

describe('5: an empty iOS list is unreachable', () => {
  test('for a cached lifetime purchase', async () => {
    const { iap, store } = createScriptedStore('ios');
    iap.allTransactions = [buildApplePurchase('pro_lifetime')];
    expect(await store.queryOwnership(CACHED_LIFETIME)).toEqual(UNREACHABLE);
  });

  test('when the history lacks the cached product', async () => {
    const { store } = createScriptedStore('ios');
    expect(await store.queryOwnership(CACHED_MONTHLY)).toEqual(UNREACHABLE);
  });

  test.each([null, { willAutoRenew: true }])('when the renewal info is %j', async (renewalInfo) => {
    expect(await queryWithAppleHistory(renewalInfo)).toEqual(UNREACHABLE);
  });
});

describe('6: an empty list is unreachable', () => {
  test('when the product fetch throws', async () => {
    const { iap, store } = createScriptedStore('android');
    iap.fetchProducts = () => Promise.reject(createStoreError('network-error'));
    expect(await store.queryOwnership(CACHED_MONTHLY)).toEqual(UNREACHABLE);
  });

  test('when no product is usable', async () => {
    const { iap, store } = createScriptedStore('android');
    iap.products = [];
    expect(await store.queryOwnership(CACHED_MONTHLY)).toEqual(UNREACHABLE);
  });
});

describe('7: otherwise an empty list ends Pro', () => {
  test.each([CACHED_MONTHLY, CACHED_LIFETIME])('on Android, for $productId', async (cached) => {
    const { store } = createScriptedStore('android');
    expect(await store.queryOwnership(cached)).toMatchObject(NOTHING_OWNED);
  });

  test.each([{ willAutoRenew: false }, { willAutoRenew: true, isInBillingRetry: true }])(
    'on iOS, when the renewal info is %j',
    async (renewalInfo) => {
      expect(await queryWithAppleHistory(renewalInfo)).toMatchObject(NOTHING_OWNED);
    },
  );
});

describe('finishing after a query', () => {
  async function listFinishedIds({ iap, store }: ReturnType<typeof createScriptedStore>) {
    const ownership = await store.queryOwnership(null);
    if (ownership.kind === 'verified') await ownership.finish();
    return iap.finished.map(({ productId }) => productId);
  }

  test('acknowledges only the paid, unacknowledged Play purchases', async () => {
    const scripted = createScriptedStore('android');
    scripted.iap.availablePurchases = [
      buildPlayPurchase('pro_lifetime', { isAcknowledgedAndroid: false }),
      buildPlayPurchase('pro_monthly', { isAcknowledgedAndroid: true }),
      buildPlayPurchase('pro_yearly', { purchaseState: 'pending' }),
    ];
    expect(await listFinishedIds(scripted)).toEqual(['pro_lifetime']);
  });

  test('finishes the iOS transactions that were never emitted', async () => {
    const scripted = createScriptedStore('ios');
    scripted.iap.pendingTransactions = [buildApplePurchase('pro_yearly')];
    expect(await listFinishedIds(scripted)).toEqual(['pro_yearly']);
  });

  test('does not reject when the store fails to finish', async () => {
    const scripted = createScriptedStore('android');
    scripted.iap.availablePurchases = [buildPlayPurchase('pro_lifetime')];
    scripted.iap.finishTransaction = () => Promise.reject(createStoreError('service-error'));
    await expect(listFinishedIds(scripted)).resolves.toEqual([]);
  });
});
