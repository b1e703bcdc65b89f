import type { PurchaseResult, RestoreResult } from '../../commands/entitlement-sync';

export interface StoreNotice {
  tone: 'success' | 'info' | 'error';
  title: string;
  message: string;
}

const UNREACHABLE_NOTICE: StoreNotice = {
  tone: 'error',
  title: 'The store can’t be reached',
  message: 'Check your connection and try again. Your plan has not changed.',
};

export const PURCHASE_NOTICES: Record<PurchaseResult, StoreNotice> = {
  purchased: { tone: 'success', title: 'Thank you', message: 'The store confirmed your purchase.' },
  pending: {
    tone: 'info',
    title: 'Payment pending',
    message:
      'It is waiting for approval or payment. Your plan changes by itself once that is done.',
  },
  cancelled: { tone: 'info', title: 'Purchase cancelled', message: 'Your plan has not changed.' },
  refused: {
    tone: 'error',
    title: 'The store refused the purchase',
    message: 'Your plan has not changed. Check your payment method in the store and try again.',
  },
  unconfirmed: {
    tone: 'error',
    title: 'The store didn’t confirm the purchase',
    message: 'Check your connection and try again. If you were charged, use Restore purchases.',
  },
  busy: {
    tone: 'info',
    title: 'Your earlier purchase is still open',
    message: 'Wait for the store to answer it, then try again.',
  },
  unreachable: UNREACHABLE_NOTICE,
};

export const RESTORE_NOTICES: Record<RestoreResult, StoreNotice> = {
  restored: { tone: 'success', title: 'Purchases restored', message: 'Pro is on this device.' },
  nothingToRestore: {
    tone: 'info',
    title: 'No active purchase found',
    message: 'Check that you are online and signed in to the store account that bought Pro.',
  },
  cancelled: { tone: 'info', title: 'Restore cancelled', message: 'Your plan has not changed.' },
  refused: {
    tone: 'error',
    title: 'Purchases couldn’t be restored',
    message: 'Check that you are signed in to the store and try again. Your plan has not changed.',
  },
  unreachable: UNREACHABLE_NOTICE,
};

export const WAIT_CANCELLED_NOTICE: StoreNotice = {
  tone: 'info',
  title: 'No longer waiting for the store',
  message: 'If it still completes your request, your plan changes by itself.',
};

export const NOT_SAVED_NOTICE: StoreNotice = {
  tone: 'error',
  title: 'Your plan couldn’t be saved on this device',
  message: 'Free up some storage, then use Restore purchases. You will not be charged again.',
};

export const LINK_FAILED_NOTICE: StoreNotice = {
  tone: 'error',
  title: 'That page couldn’t be opened',
  message: 'You can also find it in the store’s own app, under your account.',
};
