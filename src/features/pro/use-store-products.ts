import { useEffect, useState } from 'react';
import type { StoreProduct } from '../../services/purchase-store';
import { useCommandContext } from '../shell/app-context';
import { useEntitlementContext } from './EntitlementProvider';

interface StoreProducts {
  /** Null while loading, and empty when the store gave no answer. */
  products: StoreProduct[] | null;
  reloadProducts: () => void;
  cancelLoading: () => void;
}

/** Loads the prices. It also refreshes the entitlement, so that a renewed plan is not sold again. */
export function useStoreProducts(): StoreProducts {
  const { purchaseStore } = useCommandContext().services;
  const { sync } = useEntitlementContext();
  const [products, setProducts] = useState<StoreProduct[] | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void sync.refresh();
    void purchaseStore.fetchProducts().then((fetched) => {
      if (isCurrent) setProducts(fetched);
    });
    return () => {
      isCurrent = false;
    };
  }, [purchaseStore, sync, attemptCount]);

  return {
    products,
    reloadProducts: () => {
      setProducts(null);
      setAttemptCount(attemptCount + 1);
    },
    cancelLoading: () => {
      setProducts([]);
    },
  };
}
