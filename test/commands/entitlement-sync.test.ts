import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { readProAccess } from '../../src/commands/context';
import { readEntitlement } from '../../src/commands/entitlement';
import { EntitlementSync } from '../../src/commands/entitlement-sync';
import type { EntitlementState } from '../../src/commands/entitlement-sync';
import { commitChanges } from '../../src/storage/commit-changes';
import { createSettingsChange, readSettings } from '../../src/storage/settings';
import { openSeededDevice } from '../support/seed';
import type { Seed } from '../support/seed';
import type { TestDevice } from '../support/test-device';

async function openSync(seed: Seed = {}) {
  const { device, context } = await openSeededDevice(seed);
  const state: EntitlementState = { entitlement: null, subscription: null };
  const sync = new EntitlementSync(context, (change) => Object.assign(state, change));
  return { device, context, store: device.purchaseStore, sync, state };
}

/** The subscription is bought on 8 January 2027 at 14:32, so it expires on 8 February. */
async function openSubscribedSync() {
  const opened = await openSync();
  opened.store.addOwnedProduct('pro_monthly');
  await opened.sync.refresh();
  return opened;
}

function failWrites(device: TestDevice) {
  device.beforeStatement = (sql) => {
    if (/^\s*(INSERT|UPDATE)/i.test(sql)) throw new Error('SQLITE_FULL');
  };
}

async function waitUntil(condition: () => boolean) {
  while (!condition()) await yieldToEventLoop();
}

describe('purchase', () => {
  test.each(['pro_monthly', 'pro_yearly', 'pro_lifetime'] as const)(
    'stores %s before it resolves',
    async (productId) => {
      const { context, sync } = await openSync();
      await sync.purchase(productId);
      expect(await readEntitlement(context)).toMatchObject({ tier: 'pro', productId });
    },
  );

  test('finishes the transaction', async () => {
    const { store, sync } = await openSync();
    await sync.purchase('pro_yearly');
    expect(store.unfinishedProductIds.size).toBe(0);
  });

  test('leaves the transaction unfinished when it cannot be stored', async () => {
    const { device, store, sync } = await openSync();
    failWrites(device);
    await expect(sync.purchase('pro_yearly')).rejects.toThrow();
    expect([...store.unfinishedProductIds]).toEqual(['pro_yearly']);
  });

  test.each(['cancelled', 'refused', 'pending', 'unreachable', 'busy', 'unconfirmed'] as const)(
    'leaves the tier unchanged when the outcome is %s',
    async (outcome) => {
      const { context, store, sync } = await openSync();
      store.purchaseOutcome = outcome;
      expect([await sync.purchase('pro_yearly'), await readProAccess(context)]).toEqual([
        outcome,
        false,
      ]);
    },
  );

  test('succeeds without an event when the account already owns the product', async () => {
    const { store, sync } = await openSync();
    store.addOwnedProduct('pro_lifetime');
    store.purchaseOutcome = 'unconfirmed';
    expect(await sync.purchase('pro_lifetime')).toBe('purchased');
  });

  test('succeeds when the store defers a plan change to the next renewal', async () => {
    const { store, sync } = await openSync();
    const yearly = store.addOwnedProduct('pro_yearly');
    store.ownedProducts = [{ ...yearly, renewalProductId: 'pro_monthly' }];
    store.purchaseOutcome = 'unconfirmed';
    expect(await sync.purchase('pro_monthly')).toBe('purchased');
  });

  test('follows a change to a shorter plan', async () => {
    const { context, sync } = await openSync();
    await sync.purchase('pro_yearly');
    await sync.purchase('pro_monthly');
    await sync.refresh();
    expect(await readEntitlement(context)).toMatchObject({ productId: 'pro_monthly' });
  });

  test('keeps the other settings', async () => {
    const { context, sync } = await openSync();
    const lastBackupAt = '2027-01-04T00:00:00.000Z';
    await commitChanges(context.database, [
      createSettingsChange({ entitlement: null, lastBackupAt }),
    ]);
    await sync.purchase('pro_yearly');
    expect(await readSettings(context.database)).toMatchObject({ lastBackupAt });
  });
});

test('a transaction that arrives on the listener is stored', async () => {
  const { context, store, sync } = await openSync();
  sync.subscribeToStore();
  store.emitTransaction('pro_yearly');
  expect(await readEntitlement(context)).toMatchObject({ productId: 'pro_yearly' });
});

describe('refresh', () => {
  test('publishes the stored entitlement before the store answers', async () => {
    const { store, sync, state } = await openSync({ isPro: true });
    store.pauseResponses();
    void sync.refresh();
    await waitUntil(() => store.queryCount === 1);
    expect(state.entitlement).toMatchObject({ tier: 'pro' });
  });

  test('finishes a purchase that an earlier run left unfinished', async () => {
    const { store } = await openSubscribedSync();
    expect(store.unfinishedProductIds.size).toBe(0);
  });

  test('finishes nothing when the entitlement cannot be stored', async () => {
    const { device, store, sync } = await openSync();
    store.addOwnedProduct('pro_yearly');
    failWrites(device);
    await sync.refresh();
    expect([...store.unfinishedProductIds]).toEqual(['pro_yearly']);
  });

  test('shares one query between overlapping calls', async () => {
    const { store, sync } = await openSync();
    await Promise.all([sync.refresh(), sync.refresh(), sync.refresh()]);
    expect(store.queryCount).toBe(1);
  });

  test('discards an answer that was requested before the latest purchase', async () => {
    const { context, store, sync } = await openSync();
    const releaseStaleAnswer = store.pauseResponses();
    const staleRefresh = sync.refresh();
    await waitUntil(() => store.queryCount === 1);
    store.stopPausing();
    await sync.purchase('pro_yearly');
    await sync.refresh();

    releaseStaleAnswer();
    await staleRefresh;

    expect(await readProAccess(context)).toBe(true);
  });

  test('ends Pro at once after a refund', async () => {
    const { context, store, sync } = await openSubscribedSync();
    store.ownedProducts = [];
    await sync.refresh();
    expect(await readProAccess(context)).toBe(false);
  });

  test.each([
    ['2027-02-15T14:32:00.000Z', true],
    ['2027-02-15T14:32:00.001Z', false],
  ])('with the store unreachable at %s, Pro access is %s', async (time, expected) => {
    const { device, context, store, sync } = await openSubscribedSync();
    store.isReachable = false;
    device.currentTime = new Date(time);
    await sync.refresh();
    expect(await readProAccess(context)).toBe(expected);
  });

  test('follows the subscription page', async () => {
    const { context, store, sync } = await openSubscribedSync();
    store.onManageSubscription = () => (store.ownedProducts = []);
    await sync.manageSubscription('pro_monthly');
    expect(await readProAccess(context)).toBe(false);
  });
});

describe('restore', () => {
  test('stores a purchase made on another device', async () => {
    const { context, store, sync } = await openSync();
    store.addOwnedProduct('pro_lifetime');
    await sync.restorePurchases();
    expect(await readProAccess(context)).toBe(true);
  });

  test('reports an account that owns nothing', async () => {
    const { sync } = await openSync();
    expect(await sync.restorePurchases()).toBe('nothingToRestore');
  });

  test.each(['cancelled', 'refused', 'unreachable'] as const)('reports %s', async (outcome) => {
    const { store, sync } = await openSync();
    store.restoreOutcome = outcome;
    expect(await sync.restorePurchases()).toBe(outcome);
  });
});
