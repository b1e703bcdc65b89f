import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';
import type { ProductId } from '../../domain/entitlement';
import { useCommandContext } from '../shell/app-context';
import { useEntitlementContext } from './EntitlementProvider';
import {
  LINK_FAILED_NOTICE,
  NOT_SAVED_NOTICE,
  PURCHASE_NOTICES,
  RESTORE_NOTICES,
  WAIT_CANCELLED_NOTICE,
} from './store-notices';
import type { StoreNotice } from './store-notices';

interface StoreActions {
  isWaiting: boolean;
  notice: StoreNotice | null;
  purchase: (productId: ProductId) => void;
  restorePurchases: () => void;
  /** Hides the spinner. A store call cannot be aborted, so its result is still applied. */
  cancelWaiting: () => void;
  manageSubscription: () => void;
  openTerms: () => void;
}

export function useStoreActions(): StoreActions {
  const { purchaseStore } = useCommandContext().services;
  const { state, sync } = useEntitlementContext();
  const [isWaiting, setIsWaiting] = useState(false);
  const [notice, setNotice] = useState<StoreNotice | null>(null);
  // A ref, because state updates after the render, which is too late for a double tap.
  const awaitedRequest = useRef<Promise<StoreNotice> | null>(null);

  // A plan that changes later, as after a pending payment, makes an earlier notice untrue.
  useEffect(
    () =>
      state.subscribe(({ entitlement }, { entitlement: previous }) => {
        const isSamePlan =
          entitlement?.tier === previous?.tier && entitlement?.productId === previous?.productId;
        if (!isSamePlan) setNotice(null);
      }),
    [state],
  );

  function runRequest(startRequest: () => Promise<StoreNotice>): void {
    if (awaitedRequest.current) return;
    const request = startRequest().catch(() => NOT_SAVED_NOTICE);
    awaitedRequest.current = request;
    setIsWaiting(true);
    setNotice(null);
    void request.then((result) => {
      const isSuperseded = awaitedRequest.current !== null && awaitedRequest.current !== request;
      if (!isSuperseded) stopWaiting(result);
    });
  }

  function stopWaiting(result: StoreNotice): void {
    awaitedRequest.current = null;
    setIsWaiting(false);
    setNotice(result);
  }

  function reportLinkFailure(): void {
    setNotice(LINK_FAILED_NOTICE);
  }

  return {
    isWaiting,
    notice,
    purchase: (productId) => {
      runRequest(async () => PURCHASE_NOTICES[await sync.purchase(productId)]);
    },
    restorePurchases: () => {
      runRequest(async () => RESTORE_NOTICES[await sync.restorePurchases()]);
    },
    cancelWaiting: () => {
      stopWaiting(WAIT_CANCELLED_NOTICE);
    },
    manageSubscription: () => {
      const productId = state.getState().subscription?.productId ?? null;
      sync.manageSubscription(productId).catch(reportLinkFailure);
    },
    openTerms: () => {
      Linking.openURL(purchaseStore.termsUrl).catch(reportLinkFailure);
    },
  };
}
