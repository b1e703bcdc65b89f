import { act, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { App } from '../../../src/App';
import { buildBoard } from '../../support/builders';
import { pressControl, renderApp } from '../../support/render-app';
import { openSeededDevice } from '../../support/seed';
import type { Seed } from '../../support/seed';

const SUBSCRIBE_LABEL = 'Subscribe for $29.99 a year';

async function renderWithOneBoard(seed: Seed = {}) {
  const { device } = await renderApp({ boards: [buildBoard()], ...seed });
  await screen.findByRole('button', { name: 'New board' });
  return { device, store: device.purchaseStore };
}

async function openProFromAbout() {
  await pressControl('About');
  await pressControl(/^Pro/);
}

async function renderAsSubscriber() {
  const rendered = await renderWithOneBoard();
  await openProFromAbout();
  await pressControl(SUBSCRIBE_LABEL);
  await screen.findByText('Thank you');
  return rendered;
}

/** The preset's `AppState` is a mock that only records its listeners. */
async function returnToForeground() {
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      listener('active');
    }
  });
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('a blocked action', () => {
  test('continues after a purchase', async () => {
    await renderWithOneBoard();
    await pressControl('New board');
    await pressControl(SUBSCRIBE_LABEL);
    expect(await screen.findByLabelText('Revision label')).toBeOnTheScreen();
  });

  test('continues after a restore', async () => {
    const { store } = await renderWithOneBoard();
    await pressControl('New board');
    await screen.findByRole('button', { name: SUBSCRIBE_LABEL });
    store.addOwnedProduct('pro_lifetime');
    await pressControl('Restore purchases');
    expect(await screen.findByLabelText('Revision label')).toBeOnTheScreen();
  });

  test('continues when a pending payment completes', async () => {
    const { store } = await renderWithOneBoard();
    store.purchaseOutcome = 'pending';
    await pressControl('New board');
    await pressControl(SUBSCRIBE_LABEL);
    await screen.findByText('Payment pending');
    store.emitTransaction('pro_yearly');
    expect(await screen.findByLabelText('Revision label')).toBeOnTheScreen();
  });

  test('continues when a purchase completes after the user stopped waiting', async () => {
    const { store } = await renderWithOneBoard();
    await pressControl('New board');
    await screen.findByRole('button', { name: SUBSCRIBE_LABEL });
    const resumeResponses = store.pauseResponses();
    await pressControl(SUBSCRIBE_LABEL);
    await pressControl('Cancel');
    await screen.findByText('No longer waiting for the store');
    resumeResponses();
    expect(await screen.findByLabelText('Revision label')).toBeOnTheScreen();
  });
});

describe('a free user', () => {
  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['refused', 'The store refused the purchase'],
    ['unreachable', 'The store can’t be reached'],
  ] as const)('is told when the purchase is %s', async (outcome, title) => {
    const { store } = await renderWithOneBoard();
    store.purchaseOutcome = outcome;
    await pressControl('New board');
    await pressControl(SUBSCRIBE_LABEL);
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('is told when a paid purchase cannot be stored', async () => {
    const { device } = await renderWithOneBoard();
    await pressControl('New board');
    await screen.findByRole('button', { name: SUBSCRIBE_LABEL });
    device.beforeStatement = () => {
      throw new Error('SQLITE_FULL');
    };
    await pressControl(SUBSCRIBE_LABEL);
    expect(await screen.findByText('Your plan couldn’t be saved on this device')).toBeOnTheScreen();
  });

  test('can cancel a slow load of the prices', async () => {
    const { store } = await renderWithOneBoard();
    store.pauseResponses();
    await pressControl('New board');
    await screen.findByLabelText('Loading prices');
    await pressControl('Cancel');
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('gets the prices on a retry once the store is reachable', async () => {
    const { store } = await renderWithOneBoard();
    store.isReachable = false;
    await pressControl('New board');
    await screen.findByText('No prices from the store');
    store.isReachable = true;
    await pressControl('Try again');
    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  test('can open the terms of use', async () => {
    const { store } = await renderWithOneBoard();
    jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);
    await pressControl('New board');
    await pressControl('Terms of use', 'link');
    expect(Linking.openURL).toHaveBeenLastCalledWith(store.termsUrl);
  });

  test('is told when a link cannot be opened', async () => {
    await renderWithOneBoard();
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No browser'));
    await pressControl('New board');
    await pressControl('Terms of use', 'link');
    expect(await screen.findByText('That page couldn’t be opened')).toBeOnTheScreen();
  });

  test('can open the privacy statement', async () => {
    await renderWithOneBoard();
    await pressControl('New board');
    await pressControl('Privacy', 'link');
    expect(await screen.findByRole('heading', { name: 'About' })).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  test('can switch plans', async () => {
    await renderAsSubscriber();
    await pressControl(/^Monthly/, 'radio');
    await pressControl('Switch for $4.99 a month');
    expect(await screen.findByText(/You are on Pro Monthly/)).toBeOnTheScreen();
  });

  test('is warned before buying lifetime that the subscription continues', async () => {
    await renderAsSubscriber();
    await pressControl(/^Lifetime/, 'radio');
    expect(screen.getByText(/^Lifetime does not cancel your subscription/)).toBeOnTheScreen();
  });

  test('is reminded after buying lifetime that the subscription still renews', async () => {
    await renderAsSubscriber();
    await pressControl(/^Lifetime/, 'radio');
    await pressControl('Buy for $69.99');
    expect(await screen.findByText('Your subscription still renews')).toBeOnTheScreen();
  });

  test('sees a cancellation made on the subscription page', async () => {
    const { store } = await renderAsSubscriber();
    store.onManageSubscription = () => {
      store.ownedProducts = store.ownedProducts.map((owned) => ({
        ...owned,
        renewalProductId: null,
      }));
    };
    await pressControl('Manage plan');
    expect(await screen.findByText(/It is cancelled/)).toBeOnTheScreen();
  });

  test('sees a refund on returning to the foreground', async () => {
    const { store } = await renderAsSubscriber();
    store.ownedProducts = [];
    await returnToForeground();
    expect(await screen.findByText('Your Pro has ended')).toBeOnTheScreen();
  });
});

test('a lifetime owner is offered nothing to buy', async () => {
  await renderWithOneBoard({ isPro: true });
  await openProFromAbout();
  await screen.findByText(/You are on Pro Lifetime/);
  expect(screen.queryAllByRole('radio')).toHaveLength(0);
});

test('the app starts from the stored entitlement while the store gives no answer', async () => {
  const { device } = await openSeededDevice({ boards: [buildBoard()], isPro: true });
  device.purchaseStore.pauseResponses();
  render(<App services={device.services} />);
  await openProFromAbout();
  expect(await screen.findByText(/You are on Pro Lifetime/)).toBeOnTheScreen();
});
